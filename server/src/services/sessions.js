import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@tracker/shared';
import { deleteSession, extendSession, findSession, insertSession } from '../models/sessions.js';
import { findUserByEmail, insertUser } from '../models/users.js';
import { notSignedIn } from '../refusals.js';
import { userView } from '../views/account.js';
import { digest, newToken } from './secrets.js';

const LASTS_UNUSED = 90 * DAY;

/** Signs in whoever has shown that the address is theirs. A first sign-in makes the account. */
export async function startSession({ db, now }, email) {
  let user = await findUserByEmail(db, email);
  if (!user) {
    user = {
      id: randomUUID(),
      email,
      displayName: '',
      units: 'mi',
      timeZone: null,
      locationAccess: null,
      notifications: {},
      createdAt: now,
    };
    await insertUser(db, user);
  }
  const token = newToken();
  await insertSession(db, {
    id: randomUUID(),
    tokenHash: digest(token),
    userId: user.id,
    expiresAt: now + LASTS_UNUSED,
  });
  return { token, user: userView(user) };
}

export async function authenticate(db, token) {
  const now = Date.now();
  const session = token && (await findSession(db, digest(token), now));
  if (!session) throw notSignedIn();
  if (now + LASTS_UNUSED - session.expiresAt > HOUR)
    await extendSession(db, session.id, now + LASTS_UNUSED);
  return session;
}

export async function endSession(tx, session) {
  await deleteSession(tx.db, session.id);
  tx.endSessions([session.id]);
}
