import { getAll, UPLOAD_TIMEOUT_MS } from './http.js';

export const tripsApi = (http) => ({
  page: (params) => http.get('/trips', { params }),
  all: (filter) => getAll(http, '/trips', { ...filter, limit: 1000 }),
  read: (id) => http.get(`/trips/${id}`),
  add: (trip) => http.post('/trips', trip, { timeout: UPLOAD_TIMEOUT_MS }),
  change: (id, changes) => http.patch(`/trips/${id}`, changes),
  remove: (id) => http.delete(`/trips/${id}`),
});
