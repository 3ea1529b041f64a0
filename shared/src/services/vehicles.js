import { getAll } from './http.js';

export const vehiclesApi = (http) => ({
  list: () => getAll(http, '/vehicles'),
  read: (id) => http.get(`/vehicles/${id}`),
  add: (vehicle) => http.post('/vehicles', vehicle),
  change: (id, changes) => http.patch(`/vehicles/${id}`, changes),
  remove: (id) => http.delete(`/vehicles/${id}`),
  pair: (id, device) => http.put(`/vehicles/${id}/device`, device),
  unpair: (id) => http.delete(`/vehicles/${id}/device`),
});
