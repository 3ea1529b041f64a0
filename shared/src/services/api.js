import { accountApi } from './account.js';
import { alertsApi } from './alerts.js';
import { appointmentsApi } from './appointments.js';
import { chatApi } from './chat.js';
import { groupsApi } from './groups.js';
import { healthApi } from './health.js';
import { createHttp } from './http.js';
import { journeysApi } from './journeys.js';
import { sosApi } from './sos.js';
import { standInApi } from './standIn.js';
import { tripsApi } from './trips.js';
import { recordsApi, remindersApi } from './upkeep.js';
import { vehiclesApi } from './vehicles.js';
import { zonesApi } from './zones.js';

export function createApi(options) {
  const http = createHttp(options);
  return {
    account: accountApi(http),
    alerts: alertsApi(http),
    appointments: appointmentsApi(http),
    chat: chatApi(http),
    groups: groupsApi(http),
    health: healthApi(http),
    journeys: journeysApi(http),
    records: recordsApi(http),
    reminders: remindersApi(http),
    sos: sosApi(http),
    standIn: standInApi(http),
    trips: tripsApi(http),
    vehicles: vehiclesApi(http),
    zones: zonesApi(http),
  };
}
