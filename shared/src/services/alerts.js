export const alertsApi = (http) => ({
  page: (params) => http.get('/alerts', { params }),
  confirm: (ids) => http.post('/alerts/received', { ids }),
});
