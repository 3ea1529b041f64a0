import { findGroup, lockGroup } from '../models/groups.js';
import { findMembers } from '../models/memberships.js';
import { findZones } from '../models/zones.js';
import { notAllowed, notFound } from '../refusals.js';

// A `circle` is a group with its members and zones. `me` is the caller's membership.

export async function loadCircle(db, group) {
  return {
    group,
    members: await findMembers(db, [group.id]),
    zones: await findZones(db, [group.id]),
  };
}

async function enter(db, group, userId) {
  const circle = group && (await loadCircle(db, group));
  const me = circle?.members.find((member) => member.userId === userId);
  if (!me) throw notFound('group');
  return { ...circle, me };
}

export const readCircle = async (db, groupId, userId) =>
  enter(db, await findGroup(db, groupId), userId);

export const lockCircle = async (db, groupId, userId) =>
  enter(db, await lockGroup(db, groupId), userId);

export function requireOrganizer({ me }, action) {
  if (me.role !== 'organizer') throw notAllowed(`Only an organizer can ${action}.`);
}

export const memberIds = ({ members }) => members.map(({ userId }) => userId);

/** Tells the members' apps to fetch the group again. */
export const announceGroupChange = (tx, circle) =>
  tx.publish(memberIds(circle), 'group.changed', { groupId: circle.group.id });
