import { isPaused, toIso } from '@tracker/shared';

export const memberName = ({ displayName }) => displayName || 'A member';

export const pingView = (ping) => ({ ...ping, at: toIso(ping.at) });

export const memberView = (member) => ({
  userId: member.userId,
  displayName: member.displayName,
  role: member.role,
  sharing: isPaused(member.consent) ? 'paused' : 'on',
  consentAt: toIso(member.consentAt),
  lastSeenAt: toIso(member.lastSeenAt),
  location: member.lastPing && pingView(member.lastPing),
});

export const zoneView = ({ createdAt: _internal, ...zone }) => zone;

export const zoneEventView = ({ id, groupId, zoneId, userId, kind, certainty, at, after }) => ({
  id,
  groupId,
  zoneId,
  userId,
  kind,
  certainty,
  at: toIso(at),
  after: toIso(after),
});

export function groupView({ group, members, zones }, viewerId) {
  const viewer = members.find(({ userId }) => userId === viewerId);
  const invite = { inviteCode: group.inviteCode, inviteExpiresAt: toIso(group.inviteExpiresAt) };
  return {
    id: group.id,
    name: group.name,
    ownerId: group.ownerId,
    role: viewer.role,
    ...(viewer.role === 'organizer' && invite),
    members: members.map(memberView),
    zones: zones.map(zoneView),
  };
}
