import { LIMITS, newTripSchema, tripChangeSchema, tripFilterSchema } from '@tracker/shared';
import { tooLarge } from '../refusals.js';
import { changeTrip, createTrip, listTrips, readTrip, removeTrip } from '../services/trips.js';
import { ids } from './params.js';

async function refuseTooManyPoints({ body }) {
  if (body?.points?.length > LIMITS.tripPoints)
    throw tooLarge(`A trip can have at most ${LIMITS.tripPoints} points.`);
}

export function tripsController(app, context) {
  const { db, transact } = context;
  const params = ids('id');

  app.get('/trips', { schema: { querystring: tripFilterSchema } }, ({ userId, query }) =>
    listTrips(db, userId, query),
  );
  app.post(
    '/trips',
    {
      schema: { body: newTripSchema },
      bodyLimit: LIMITS.tripBytes,
      preValidation: refuseTooManyPoints,
    },
    ({ userId, body }) => createTrip(context, userId, body),
  );
  app.get('/trips/:id', { schema: { params } }, ({ userId, params: { id } }) =>
    readTrip(db, userId, id),
  );
  app.patch(
    '/trips/:id',
    { schema: { params, body: tripChangeSchema } },
    ({ userId, params: { id }, body }) => transact((tx) => changeTrip(tx, userId, id, body)),
  );
  app.delete('/trips/:id', { schema: { params } }, ({ userId, params: { id } }) =>
    transact((tx) => removeTrip(tx, userId, id)),
  );
}
