export const alertsApi = (http) => ({
  page: (params) => http.get('/alerts', { params }),
  unconfirmed: () => http.get('/alerts/unconfirmed'),
  markRead: (ids) => http.post('/alerts/read', { ids }),
  sendTest: () => http.post('/alerts/test', {}),
  confirm: (ids) => http.post('/alerts/received', { ids }),
});
