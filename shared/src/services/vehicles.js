import { resourceApi } from './http.js';

export const vehiclesApi = (http) => ({
  ...resourceApi(http, '/vehicles'),
  read: (id) => http.get(`/vehicles/${id}`),
  lookUpVin: (vin) => http.get('/vin', { params: { vin } }),
  pair: (id, device) => http.put(`/vehicles/${id}/device`, device),
  unpair: (id) => http.delete(`/vehicles/${id}/device`),
});
