export const memberName = (member) => member?.displayName || 'A member';

/** Who would keep the group going without this user. With nobody, it ends when they go. */
export const otherOrganizer = ({ members }, userId) =>
  members.find((member) => member.role === 'organizer' && member.userId !== userId);

export const isBeingDriven = ({ lastPing }, vehicleId) =>
  lastPing?.vehicleId === vehicleId && !lastPing.isParked;

/** Those of the group who are following the member now, each with `until`. */
export const followersOf = (member, { members }, now) =>
  members
    .map(({ userId }) => ({ userId, until: member.followers[userId] }))
    .filter(({ until }) => until > now);

/** Whether the phone that shares has said that it no longer can. */
export const isCutOff = ({ locationAccess }) =>
  ['whileUsing', 'off', 'signedOut'].includes(locationAccess);
