import { DAY } from '@tracker/shared';
import { rowCodec, rowsById } from '../db/queries.js';

const KEPT_FOR = 30 * DAY;
const calls = rowsById('sosCalls', rowCodec({ json: ['outcome'] }));

export const findSosCall = calls.find;
export const insertSosCall = (db, call, now) =>
  calls.insert(db, { ...call, expiresAt: now + KEPT_FOR });
