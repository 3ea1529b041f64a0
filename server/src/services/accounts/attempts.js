import { HOUR } from '@tracker/shared';
import { countAttempt, deleteAttempts } from '../../models/attempts.js';
import { tooFast } from '../../refusals.js';
import { digest } from '../secrets.js';

const HOURLY_LIMITS = {
  codeRequest: { most: 10, message: 'Too many codes were asked for. Try again in an hour.' },
  mailboxRequest: { most: 30, message: 'Too many codes were asked for. Try again in an hour.' },
  codeGuess: { most: 20, message: 'Too many codes were tried. Try again in an hour.' },
  testAlert: { most: 10, message: 'That is enough test alerts for one hour.' },
  inviteGuess: { most: 20, message: 'Too many invite codes were tried. Try again in an hour.' },
  vinLookup: { most: 60, message: 'Too many VINs were looked up. Enter the year, make and model.' },
  question: { most: 600, message: 'That is a lot of questions. Try again in an hour.' },
  shopMail: { most: 20, message: 'Too many requests were sent to shops. Try again in an hour.' },
  sosMail: { most: 10 },
  journeyMail: { most: 10 },
};

const keyOf = (kind, who) => `${kind}:${digest(who)}`;

/** Counts one more attempt. Inside a transaction, one that fails rolls its count back. */
export const isWithinLimit = async (db, kind, who) =>
  (await countAttempt(db, keyOf(kind, who), { now: Date.now(), windowMs: HOUR })) <=
  HOURLY_LIMITS[kind].most;

export async function limitAttempts(db, kind, who) {
  if (!(await isWithinLimit(db, kind, who))) throw tooFast(HOURLY_LIMITS[kind].message);
}

export const forgetAttempts = (db, who) =>
  deleteAttempts(
    db,
    Object.keys(HOURLY_LIMITS).map((kind) => keyOf(kind, who)),
  );
