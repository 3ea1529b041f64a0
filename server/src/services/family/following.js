import { FOLLOW_TIME, isPaused, LIMITS, MINUTE, sharingSince, toIso } from '@tracker/shared';
import { saveMembers } from '../../models/memberships.js';
import { findPingsSince } from '../../models/pings.js';
import { invalid } from '../../refusals.js';
import { pingView } from '../../views/groups.js';
import { announceGroupChange, lockCircle, memberOf, readCircle } from './groupAccess.js';

const TRAIL = { time: 10 * MINUTE, pings: LIMITS.trailPoints };

/** Asks a member's phone for frequent pings. The member is shown who is following. */
export async function followMember(tx, viewerId, { groupId, userId }) {
  const circle = await lockCircle(tx.db, groupId, viewerId);
  const member = memberOf(circle, userId);
  if (isPaused(member.consent))
    throw invalid('They have paused sharing, so they cannot be followed.');
  member.followers[viewerId] = tx.now + FOLLOW_TIME;
  await store(tx, circle, member);
  return { followedUntil: toIso(member.followers[viewerId]) };
}

export async function unfollowMember(tx, viewerId, { groupId, userId }) {
  const circle = await lockCircle(tx.db, groupId, viewerId);
  const member = memberOf(circle, userId);
  delete member.followers[viewerId];
  await store(tx, circle, member);
}

async function store(tx, circle, member) {
  await saveMembers(tx.db, [member]);
  announceGroupChange(tx, circle);
}

/** The last few minutes of the member's present stretch of sharing, oldest first. */
export async function readTrail(db, viewerId, { groupId, userId }) {
  // Read before the consent, so that a pause made in between hides them too.
  const pings = await findPingsSince(db, userId, Date.now() - TRAIL.time, TRAIL.pings);
  const since = sharingSince(memberOf(await readCircle(db, groupId, viewerId), userId).consent);
  return pings
    .filter(({ at }) => since != null && at >= since)
    .reverse()
    .map(pingView);
}
