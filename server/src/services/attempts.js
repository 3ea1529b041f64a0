import { HOUR } from '@tracker/shared';
import { countAttempt } from '../models/attempts.js';
import { tooFast } from '../refusals.js';
import { digest } from './secrets.js';

const HOURLY_LIMITS = {
  codeRequest: { most: 10, message: 'Too many codes were asked for. Try again in an hour.' },
  codeGuess: { most: 20, message: 'Too many codes were tried. Try again in an hour.' },
  testAlert: { most: 10, message: 'That is enough test alerts for one hour.' },
  inviteGuess: { most: 20, message: 'Too many invite codes were tried. Try again in an hour.' },
};

/** Call it outside the attempt's own transaction, or a failed attempt would roll its count back. */
export async function limitAttempts(db, kind, who) {
  const { most, message } = HOURLY_LIMITS[kind];
  const count = await countAttempt(db, `${kind}:${digest(who)}`, {
    now: Date.now(),
    windowMs: HOUR,
  });
  if (count > most) throw tooFast(message);
}
