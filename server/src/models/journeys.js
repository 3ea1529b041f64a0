import { HOUR, OPEN_JOURNEY_STATES } from '@tracker/shared';
import { inChunks, rowsById, upsertRows } from '../db/queries.js';

// How long past its time a journey waits for the arrival that is its all-clear.
const KEPT_FOR = 12 * HOUR;

const journeys = (db) => db.selectFrom('journeys').selectAll();
const open = (db) => journeys(db).where('state', 'in', OPEN_JOURNEY_STATES).orderBy('createdAt');

export const { find: findJourney } = rowsById('journeys');

export const findOpenJourneys = (db, groupIds) =>
  inChunks(groupIds, (chunk) => open(db).where('groupId', 'in', chunk));

export const findOpenJourneysOf = (db, userId) => open(db).where('userId', '=', userId).execute();

export const saveJourneys = (db, changed) =>
  upsertRows(
    db,
    'journeys',
    changed.map((journey) => ({
      ...journey,
      expiresAt: Math.max(journey.expectBy, Date.now()) + KEPT_FOR,
    })),
    {
      key: ['id'],
      columns: ['state', 'expectBy', 'expiresAt'],
    },
  );

export const findJourneysOfArrival = (db, { groupId, id }) =>
  journeys(db).where('groupId', '=', groupId).where('expectedArrivalId', '=', id).execute();
