import { randomUUID } from 'node:crypto';
import { distinct, fields, isRealPlace, LIMITS, newPresence } from '@tracker/shared';
import { mapPage } from '../../db/paging.js';
import { saveMembers } from '../../models/memberships.js';
import { pageZoneEvents } from '../../models/zoneEvents.js';
import { deleteZone, findZone, saveZones } from '../../models/zones.js';
import { invalid, repeatOf } from '../../refusals.js';
import { zoneEventView, zoneView } from '../../views/groups.js';
import {
  announceGroupChange,
  lockCircle,
  memberIds,
  readCircle,
  requireOrganizer,
  zoneOf,
} from '../family/groupAccess.js';

async function lockAsOrganizer(tx, userId, groupId) {
  const circle = await lockCircle(tx.db, groupId, userId);
  requireOrganizer(circle, 'change safe zones');
  return circle;
}

export const listZones = async (db, userId, groupId) =>
  (await readCircle(db, groupId, userId)).zones.map(zoneView);

export const readZone = async (db, userId, { groupId, zoneId }) =>
  zoneView(zoneOf(await readCircle(db, groupId, userId), zoneId));

export async function listZoneEvents(db, userId, groupId, paging) {
  await readCircle(db, groupId, userId);
  return mapPage(await pageZoneEvents(db, groupId, paging), zoneEventView);
}

export async function createZone(tx, userId, groupId, { id = randomUUID(), ...given }) {
  const circle = await lockAsOrganizer(tx, userId, groupId);
  const existing = repeatOf(await findZone(tx.db, id), { groupId });
  if (existing) return zoneView(existing);
  if (circle.zones.length >= LIMITS.zonesPerGroup)
    throw invalid(`A group can have at most ${LIMITS.zonesPerGroup} safe zones.`);
  const zone = {
    id,
    groupId,
    isDestination: false,
    alertUserIds: [userId],
    ...given,
    createdAt: tx.now,
  };
  return storeZone(tx, circle, zone, { isRedrawn: true });
}

export async function changeZone(tx, userId, { groupId, zoneId }, changes) {
  const circle = await lockAsOrganizer(tx, userId, groupId);
  const before = zoneOf(circle, zoneId);
  const zone = { ...before, ...changes };
  const isRedrawn = ['lat', 'lng', 'radiusM', 'isDestination'].some(
    (field) => zone[field] !== before[field],
  );
  return storeZone(tx, circle, zone, { isRedrawn });
}

async function storeZone(tx, circle, zone, { isRedrawn }) {
  if (!isRealPlace(zone)) throw invalid(fields.NULL_ISLAND_HINT, 'lat');
  if (!zone.alertUserIds.every((id) => memberIds(circle).includes(id))) {
    throw invalid('Only members of the group can be told.', 'alertUserIds');
  }
  const stored = { ...zone, alertUserIds: distinct(zone.alertUserIds) };
  await saveZones(tx.db, [stored]);
  if (isRedrawn) {
    for (const member of circle.members)
      member.presence[zone.id] = newPresence(zone, member.lastPing);
    await saveMembers(tx.db, circle.members);
  }
  announceGroupChange(tx, circle);
  return zoneView(stored);
}

export async function removeZone(tx, userId, { groupId, zoneId }) {
  const circle = await lockAsOrganizer(tx, userId, groupId);
  await deleteZone(tx.db, zoneOf(circle, zoneId).id);
  for (const member of circle.members) delete member.presence[zoneId];
  await saveMembers(tx.db, circle.members);
  announceGroupChange(tx, circle);
}
