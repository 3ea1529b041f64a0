import {
  expectedArrivalChangeSchema,
  journeyChangeSchema,
  newExpectedArrivalSchema,
  newJourneySchema,
} from '@tracker/shared';
import { timeZoneNames } from '@tracker/shared/src/rules/arrivals/schedule.js';
import {
  changeExpectedArrival,
  createExpectedArrival,
  removeExpectedArrival,
} from '../services/arrivals/expectedArrivals.js';
import {
  cancelJourney,
  checkIn,
  listJourneys,
  postponeJourney,
  startJourney,
} from '../services/arrivals/journeys.js';
import { ids, wholeList } from './params.js';

export function journeysController(app, { db, transact }) {
  app.get('/journeys', ({ userId }) => wholeList(listJourneys(db, userId)));
  app.post('/journeys', { schema: { body: newJourneySchema } }, ({ userId, body }) =>
    transact((tx) => startJourney(tx, userId, body)),
  );
  for (const [path, params] of [
    ['/journeys', ids()],
    ['/journeys/:id', ids('id')],
  ]) {
    app.patch(
      path,
      { schema: { params, body: journeyChangeSchema } },
      ({ userId, params: { id }, body }) => transact((tx) => postponeJourney(tx, userId, id, body)),
    );
    app.delete(path, { schema: { params } }, ({ userId, params: { id } }) =>
      transact((tx) => cancelJourney(tx, userId, id)),
    );
    app.post(`${path}/arrived`, { schema: { params } }, ({ userId, params: { id } }) =>
      transact((tx) => checkIn(tx, userId, id)),
    );
  }

  app.get('/time-zones', () => wholeList(timeZoneNames()));

  const arrivals = '/groups/:groupId/expected-arrivals';
  const arrival = ids('groupId', 'id');
  app.post(
    arrivals,
    { schema: { params: ids('groupId'), body: newExpectedArrivalSchema } },
    ({ userId, params, body }) =>
      transact((tx) => createExpectedArrival(tx, userId, params.groupId, body)),
  );
  app.patch(
    `${arrivals}/:id`,
    { schema: { params: arrival, body: expectedArrivalChangeSchema } },
    ({ userId, params, body }) => transact((tx) => changeExpectedArrival(tx, userId, params, body)),
  );
  app.delete(`${arrivals}/:id`, { schema: { params: arrival } }, ({ userId, params }) =>
    transact((tx) => removeExpectedArrival(tx, userId, params)),
  );
}
