export const journeysApi = (http) => ({
  start: (journey) => http.post('/journeys', journey),
  postpone: (id, expectBy) => http.patch(`/journeys/${id}`, { expectBy }),
  checkIn: (id) => http.post(`/journeys/${id}/arrived`, {}),
  cancel: (id) => http.delete(`/journeys/${id}`),
  expect: (groupId, arrival) => http.post(`/groups/${groupId}/expected-arrivals`, arrival),
  changeExpected: (groupId, id, changes) =>
    http.patch(`/groups/${groupId}/expected-arrivals/${id}`, changes),
  removeExpected: (groupId, id) => http.delete(`/groups/${groupId}/expected-arrivals/${id}`),
});
