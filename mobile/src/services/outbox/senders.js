import { tripForApi } from '@tracker/shared';
import { eraseRoute, readRoute } from '../location/routeLog';
import { unattended } from '../unattended';
import { withNewestPlace } from './sosCall';

/** What was deleted, or left, meanwhile needs no change. */
const unlessGone = (call) =>
  call.catch((error) => {
    if (error.status !== 404) throw error;
  });

/** How each kind of outbox item reaches the server. Those with the same `batchOf` travel together. */
export function outboxSenders(account) {
  const { api, storage, notifier, user } = account;

  // These answers carry the alerts that a phone with no socket would otherwise miss.
  async function withAlerts(call) {
    const answer = await call;
    await unattended(notifier.deliver(answer.alerts));
    return answer;
  }

  return {
    sos: {
      isUrgent: true,
      async send(queued) {
        const call = withNewestPlace(queued, account.tracker.newestFix());
        return { call, outcome: await api.sos.send(call) };
      },
    },

    ping: {
      batchOf: () => 'pings',
      send: (pings) => withAlerts(api.groups.sendPings(pings)),
    },
    reading: {
      batchOf: ({ deviceId }) => `readings of ${deviceId}`,
      send: (readings) =>
        withAlerts(
          api.health.sendReadings(
            readings[0].deviceId,
            readings.map(({ record }) => record),
          ),
        ),
    },
    scan: {
      send: ({ vehicleId, record }) => withAlerts(api.health.sendScan(vehicleId, record)),
    },
    sharing: {
      send: ({ groupId, sharing, at }) =>
        unlessGone(api.groups.changeMember(groupId, user.id, { sharing, at })),
    },
    trip: {
      async send(summary) {
        const trip = tripForApi(
          summary,
          summary.isTypedIn ? [] : await readRoute(storage, summary.id, summary.endAt),
        );
        return api.trips.add(trip).catch((error) => {
          // The car was deleted or unshared meanwhile. The trip still happened.
          if (!error.fields?.vehicleId) throw error;
          return api.trips.add({ ...trip, vehicleId: null });
        });
      },
      cleanUp: ({ id }) => eraseRoute(storage, id),
    },
    tripChange: {
      send: ({ id, changes }) => unlessGone(api.trips.change(id, changes)),
    },
    record: { send: (record) => api.records.add(record) },
    recordChange: { send: ({ id, changes }) => api.records.change(id, changes) },
    recordRemoval: { send: ({ id }) => unlessGone(api.records.remove(id)) },
    tripRemoval: {
      send: ({ id }) => unlessGone(api.trips.remove(id)),
    },
  };
}
