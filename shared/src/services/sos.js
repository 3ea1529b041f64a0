import { resourceApi } from './http.js';

export const sosApi = (http) => ({
  contacts: resourceApi(http, '/contacts'),
  send: (sos) => http.post('/sos', sos),
});
