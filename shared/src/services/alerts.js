export const alertsApi = (http) => ({
  page: (params) => http.get('/alerts', { params }),
  unconfirmed: (params) => http.get('/alerts/unconfirmed', { params }),
  paths: () => http.get('/alerts/paths'),
  markRead: (ids) => http.post('/alerts/read', { ids }),
  sendTest: () => http.post('/alerts/test', {}),
  confirm: (ids, mutedIds) => http.post('/alerts/received', { ids, mutedIds }),
});
