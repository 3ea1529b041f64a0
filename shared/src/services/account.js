import { UPLOAD_TIMEOUT_MS } from './http.js';

export const accountApi = (http) => ({
  serverInfo: () => http.get('/info'),
  requestCode: (email) => http.post('/auth/otp/request', { email }),
  checkCode: (email, code) => http.post('/auth/otp/verify', { email, code }),
  signOut: () => http.post('/auth/sign-out', {}),
  read: () => http.get('/account'),
  change: (changes) => http.patch('/account', changes),
  remove: () => http.delete('/account', { timeout: UPLOAD_TIMEOUT_MS }),
  notifications: () => http.get('/account/notifications'),
  setNotifications: (preferences) => http.put('/account/notifications', preferences),
});
