// The server and the shared rules run as native ES modules. The app's tests have their own settings.
export default {
  roots: ['server', 'shared'],
  testMatch: ['**/test/**/*.test.js'],
  transform: {},
  testTimeout: 30_000,
  setupFiles: ['./shared/test/seed.js'],
};
