export const testMail = (to) => ({
  to,
  subject: 'Test mail from Family Tracker',
  text: 'Mail from your server can reach you here. If this was in your spam folder, mark it as wanted.\n',
});
