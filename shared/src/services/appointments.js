import { resourceApi } from './http.js';

export const appointmentsApi = (http) => ({
  ...resourceApi(http, '/appointments'),
  shopsNear: ({ lat, lng }) => http.get('/shops', { params: { lat, lng, limit: 30 } }),
});
