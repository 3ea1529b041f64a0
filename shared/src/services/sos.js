import { getAll, resourceApi } from './http.js';

export const sosApi = (http) => ({
  contacts: resourceApi(http, '/contacts'),
  send: (sos) => http.post('/sos', sos),
  listOpen: () => getAll(http, '/sos'),
  read: (id) => http.get(`/sos/${id}`),
  update: (id, changes) => http.patch(`/sos/${id}`, changes),
  answer: (id) => http.post(`/sos/${id}/answer`, {}),
  end: (id, at) => http.post(`/sos/${id}/end`, { at }),
});
