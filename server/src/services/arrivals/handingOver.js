import { appliesTo, distinct, organizerIds, zoneWatchers } from '@tracker/shared';
import { findExpectedArrivals, saveExpectedArrival } from '../../models/expectedArrivals.js';
import { saveZones } from '../../models/zones.js';

/** Takes a member who has left out of the group's rules. Where only they were told, the organizers now are. */
export async function handOverRules({ db }, circle, leaverId) {
  const rest = { members: circle.members.filter(({ userId }) => userId !== leaverId) };
  const without = (ids) => ids && ids.filter((id) => id !== leaverId);
  const withOrganizers = (ids) => distinct([...ids, ...organizerIds(rest.members)]);

  const zones = circle.zones.map((zone) => {
    const alertUserIds = without(zone.alertUserIds);
    const isUnwatched = ({ userId, role }) =>
      role !== 'organizer' &&
      appliesTo(zone, userId) &&
      zoneWatchers(zone, rest, userId).length === 0;
    const needsHeir =
      zone.alertUserIds.includes(leaverId) &&
      (alertUserIds.length === 0 || rest.members.some(isUnwatched));
    return {
      ...zone,
      alertUserIds: needsHeir ? withOrganizers(alertUserIds) : alertUserIds,
      memberIds: without(zone.memberIds),
    };
  });
  await saveZones(db, zones);

  for (const arrival of await findExpectedArrivals(db, [circle.group.id])) {
    if (!arrival.alertUserIds.includes(leaverId)) continue;
    const left = without(arrival.alertUserIds);
    const heirs = withOrganizers([]).filter((id) => id !== arrival.userId);
    await saveExpectedArrival(db, { ...arrival, alertUserIds: left.length > 0 ? left : heirs });
  }
}
