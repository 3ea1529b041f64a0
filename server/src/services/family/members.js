import { changeSharing, isBeingDriven, otherOrganizer } from '@tracker/shared';
import { deleteGroup, findGroupsOf, updateGroup } from '../../models/groups.js';
import { deleteMember, saveMembers } from '../../models/memberships.js';
import { deletePingsOf } from '../../models/pings.js';
import { unshareVehicles } from '../../models/vehicles.js';
import { deleteZoneEventsSince } from '../../models/zoneEvents.js';
import { invalid, notAllowed } from '../../refusals.js';
import { memberView } from '../../views/groups.js';
import {
  announceGroupChange,
  lockCircle,
  memberIds,
  memberOf,
  requireOrganizer,
} from './groupAccess.js';
import { newInvite } from './groups.js';
import { withdrawAfterLeaving, withdrawAlertsOfEvents } from '../alerts/withdrawal.js';
import { handOverRules } from '../arrivals/handingOver.js';
import { abandonJourneys } from '../arrivals/journeyChanges.js';
import { closeWatches, stopWatch, watchOf } from '../arrivals/memberWatch.js';

export async function changeMember(tx, callerId, { groupId, userId }, { sharing, at, role }) {
  const circle = await lockCircle(tx.db, groupId, callerId);
  const member = memberOf(circle, userId);
  if (!sharing && !role)
    throw notAllowed("Only your own sharing, or a member's role, can be changed.");
  if (sharing && member !== circle.me)
    throw notAllowed('Only they can pause or resume their sharing.');
  if (role) {
    requireOrganizer(circle, 'change roles');
    if (role === 'member' && !otherOrganizer(circle, userId))
      throw invalid('A group needs an organizer. Promote someone first.', 'role');
    member.role = role;
  }
  if (sharing) await setSharing(tx, circle, sharing, Math.min(at ?? tx.now, tx.now));
  await saveMembers(tx.db, [member]);
  announceGroupChange(tx, circle);
  return memberView(member, circle);
}

async function setSharing(tx, circle, sharing, at) {
  const member = circle.me;
  const before = member.consent;
  member.consent = changeSharing(before, sharing, at);
  if (sharing === 'on' || member.consent === before) return;
  // A car that was on the move is not parked where it was last seen.
  const parked = Object.entries(member.cars).filter(
    ([id, place]) => place.at < at && !isBeingDriven(member, id),
  );
  Object.assign(member, { cars: Object.fromEntries(parked), lastPing: null, followers: {} });
  member.lastSeenAt &&= Math.min(member.lastSeenAt, at);
  const watch = watchOf(circle, member);
  stopWatch(watch);
  await closeWatches(tx, [watch]);
  // A pause made offline reaches back, over whatever another phone of theirs sent meanwhile.
  const events = await deleteZoneEventsSince(tx.db, member, at);
  await withdrawAlertsOfEvents(
    tx,
    member.userId,
    events.map(({ id }) => id),
  );
}

/** `farewell` names the news that goes to whoever is waiting for the member to arrive. */
export async function removeMember(tx, callerId, { groupId, userId }, farewell = 'leftGroup') {
  const circle = await lockCircle(tx.db, groupId, callerId);
  if (userId !== callerId) requireOrganizer(circle, 'remove members');
  const member = memberOf(circle, userId);
  const heir = otherOrganizer(circle, userId);

  // Those who count on hearing of an arrival must know that they will not.
  const isLeavers = (journey) => journey.userId === userId;
  await abandonJourneys(
    tx,
    circle,
    (journey) => isLeavers(journey) || !heir,
    (journey) => (isLeavers(journey) ? farewell : 'groupEnded'),
  );
  if (heir) {
    await deleteMember(tx.db, member);
    await unshareVehicles(tx.db, member);
    const others = circle.members.filter((other) => other !== member);
    for (const other of others) delete other.followers[userId];
    await saveMembers(tx.db, others);
    await handOverRules(tx, circle, userId);
    const ownerId = circle.group.ownerId === userId ? heir.userId : circle.group.ownerId;
    await updateGroup(tx.db, groupId, { ownerId, ...(userId !== callerId && newInvite(tx.now)) });
  } else {
    await deleteGroup(tx.db, groupId);
  }
  await withdrawAfterLeaving(tx, {
    groupId,
    memberIds: memberIds(circle),
    leaverIds: heir ? [userId] : memberIds(circle),
    chose: (id) => !heir || (id === userId && id === callerId),
  });
  if ((await findGroupsOf(tx.db, userId)).length === 0) await deletePingsOf(tx.db, userId);
  announceGroupChange(tx, circle);
}
