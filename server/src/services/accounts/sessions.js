import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@tracker/shared';
import DataLoader from 'dataloader';
import { gather } from '../../db/gather.js';
import { ignoreOutage } from '../../db/outage.js';
import {
  deleteSession,
  extendSession,
  findSessions,
  insertSession,
} from '../../models/sessions.js';
import { findUserByEmail, insertUser } from '../../models/users.js';
import { notSignedIn } from '../../refusals.js';
import { userView } from '../../views/account.js';
import { digest, newToken } from '../secrets.js';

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

/** Gives `authenticate(token)`. Requests that arrive together share one query, and none is cached. */
export function createAuthenticator(db) {
  let asked = 0;
  const sessions = new DataLoader(
    async (tokenHashes) => {
      const found = new Map(
        (await findSessions(db, tokenHashes, Date.now())).map((session) => [
          session.tokenHash,
          session,
        ]),
      );
      return tokenHashes.map((tokenHash) => found.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (dispatch) => gather(() => asked).then(dispatch) },
  );

  return async function authenticate(token) {
    asked++;
    const session = token && (await sessions.load(digest(token)));
    if (!session) throw notSignedIn();
    const expiresAt = Date.now() + LASTS_UNUSED;
    if (expiresAt - session.expiresAt > HOUR)
      // It can wait for the next request, so a full disk does not stop reading.
      await extendSession(db, session.id, expiresAt).catch(ignoreOutage);
    return session;
  };
}

export async function endSession(tx, session) {
  await deleteSession(tx.db, session.id);
  tx.endSessions([session.id]);
}
