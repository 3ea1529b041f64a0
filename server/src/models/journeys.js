import { HOUR, isOpenJourney, WATCHED_JOURNEY_STATES } from '@tracker/shared';
import { inChunks, rowsById, upsertRows } from '../db/queries.js';

// Once over, it is kept for a repeat of its request, and for a backlog that disproves its arrival.
const KEPT_FOR = 24 * HOUR;

// What is looked up has a column. The rest, most of it the rules' own, is in `details`.
function toRow(journey) {
  const { id, groupId, zoneId, userId, expectedArrivalId, state, createdAt, ...details } = journey;
  return {
    id,
    groupId,
    zoneId,
    userId,
    expectedArrivalId,
    state,
    createdAt,
    details: JSON.stringify(details),
    expiresAt: isOpenJourney(journey) ? null : Date.now() + KEPT_FOR,
  };
}

function fromRow(row) {
  if (!row) return row;
  const { details, expiresAt: _expiry, ...columns } = row;
  return { ...columns, ...JSON.parse(details) };
}

const journeys = (db) => db.selectFrom('journeys').selectAll().orderBy('createdAt').orderBy('id');

export const { find: findJourney } = rowsById('journeys', { fromRow });

const findWatchedBy = (column) => async (db, ids) =>
  (
    await inChunks(ids, (chunk) =>
      journeys(db).where('state', 'in', WATCHED_JOURNEY_STATES).where(column, 'in', chunk),
    )
  ).map(fromRow);

export const findWatchedJourneys = findWatchedBy('groupId');
export const findWatchedJourneysOf = findWatchedBy('userId');

export const findJourneysIn = async (db, groupId) =>
  (await journeys(db).where('groupId', '=', groupId).execute()).map(fromRow);

export const saveJourneys = (db, changed) =>
  upsertRows(db, 'journeys', changed.map(toRow), {
    key: ['id'],
    columns: ['state', 'createdAt', 'details', 'expiresAt'],
  });
