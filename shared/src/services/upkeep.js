import { resourceApi } from './http.js';

export const remindersApi = (http) => ({
  ...resourceApi(http, '/reminders'),
  markDone: (id, details) => http.post(`/reminders/${id}/done`, details),
});

export const recordsApi = (http) => resourceApi(http, '/records');
