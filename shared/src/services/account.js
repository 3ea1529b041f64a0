export const accountApi = (http) => ({
  serverInfo: () => http.get('/info'),
  requestCode: (email) => http.post('/auth/otp/request', { email }),
  checkCode: (email, code) => http.post('/auth/otp/verify', { email, code }),
  signOut: () => http.post('/auth/sign-out', {}),
  read: () => http.get('/account'),
  change: (changes) => http.patch('/account', changes),
  notifications: () => http.get('/account/notifications'),
  setNotifications: (preferences) => http.put('/account/notifications', preferences),
});
