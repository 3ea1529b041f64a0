import { getAll } from './http.js';

export const groupsApi = (http) => ({
  list: () => getAll(http, '/groups'),
  read: (id) => http.get(`/groups/${id}`),
  add: (group) => http.post('/groups', group),
  renewInvite: (id) => http.post(`/groups/${id}/invite`, {}),
  previewInvite: (code) => http.post('/groups/preview', { code }),
  join: (code) => http.post('/groups/join', { code, consent: true }),
  changeMember: (id, userId, changes) => http.patch(`/groups/${id}/members/${userId}`, changes),
  removeMember: (id, userId) => http.delete(`/groups/${id}/members/${userId}`),
  sendPings: (pings) => http.post('/pings', pings),
});
