export const chatApi = (http) => ({
  history: (vehicleId, params) => http.get('/chat', { params: { vehicleId, ...params } }),
});
