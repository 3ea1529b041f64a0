import { groupBy } from '@tracker/shared';
import { findGroup, findGroupsOf, lockGroup } from '../../models/groups.js';
import { findWatchedJourneys } from '../../models/journeys.js';
import { findMembers, findRosters } from '../../models/memberships.js';
import { findZones } from '../../models/zones.js';
import { invalid, notAllowed, notFound } from '../../refusals.js';

// A `circle` is a group with its members, zones and watched journeys. `me` is one user's membership.

export async function loadCircles(db, groups) {
  const ids = groups.map(({ id }) => id);
  const load = async (find) => {
    const byGroup = groupBy(await find(db, ids), ({ groupId }) => groupId);
    return ({ id }) => byGroup.get(id) ?? [];
  };
  const [membersOf, zonesOf, journeysOf] = [
    await load(findMembers),
    await load(findZones),
    await load(findWatchedJourneys),
  ];
  return groups.map((group) => ({
    group,
    members: membersOf(group),
    zones: zonesOf(group),
    journeys: journeysOf(group),
  }));
}

async function asSeenBy(db, group, userId) {
  const [circle] = await loadCircles(db, group ? [group] : []);
  const me = circle?.members.find((member) => member.userId === userId);
  return me && { ...circle, me };
}

function found(thing, name) {
  if (!thing) throw notFound(name);
  return thing;
}

/** The circle as one of its members has it, or nothing if they are not in it. */
export const lockCircleIfMember = async (db, groupId, userId) =>
  asSeenBy(db, await lockGroup(db, groupId), userId);

export const lockCircle = async (db, groupId, userId) =>
  found(await lockCircleIfMember(db, groupId, userId), 'group');

export const readCircle = async (db, groupId, userId) =>
  found(await asSeenBy(db, await findGroup(db, groupId), userId), 'group');

export const memberOf = ({ members }, userId) =>
  found(
    members.find((member) => member.userId === userId),
    'member',
  );

export const zoneOf = ({ zones }, zoneId) =>
  found(
    zones.find(({ id }) => id === zoneId),
    'zone',
  );

export function requireOrganizer({ me }, action) {
  if (me.role !== 'organizer') throw notAllowed(`Only an organizer can ${action}.`);
}

export const memberIds = ({ members }) => members.map(({ userId }) => userId);

export function requireMembers(circle, userIds, field) {
  if (!userIds.every((id) => memberIds(circle).includes(id)))
    throw invalid('Only members of the group can be picked.', field);
}

/** Tells the members' apps to fetch the group again. */
export const announceGroupChange = (tx, circle) =>
  tx.publish(memberIds(circle), 'group.changed', { groupId: circle.group.id });

export async function announceToGroupsOf(tx, userId) {
  for (const group of await findGroupsOf(tx.db, userId))
    announceGroupChange(tx, { group, members: await findRosters(tx.db, [group.id]) });
}
