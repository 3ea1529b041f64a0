import { countOf, groupBy, switchOf, worstFirst } from '@tracker/shared';
import { planKey } from './plan';

const URGENT_KINDS = ['late', 'check', 'sos'];

/** What an alert is about, which is all that a tap needs to open its screen. */
const targetOf = ({ id, type, kind, vehicleId, groupId, userId }) => ({
  id,
  type,
  kind,
  vehicleId,
  groupId,
  userId,
});

function subjectOf({ id, type, kind, vehicleId, userId }) {
  // These must never be folded into other news.
  if (kind === 'check' || kind === 'sos') return id;
  return vehicleId ? `${type} ${vehicleId}` : (userId ?? id);
}

function leadOf(alerts) {
  if (alerts[0].type === 'health') return [...alerts].reverse().sort(worstFirst)[0];
  // Someone still missing matters more than the zones they have passed since.
  const lastOfJourney = alerts.findLast(({ type }) => type === 'arrival');
  return lastOfJourney?.kind === 'late' ? lastOfJourney : alerts.at(-1);
}

/** Alerts that come together become one notice for each person or car, never a burst. */
export function toNotices(alerts) {
  const inOrder = [...alerts].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [...groupBy(inOrder, subjectOf).values()].map((covered) => {
    const lead = leadOf(covered);
    const others = covered.length - 1;
    const more = others > 0 ? ` Plus ${countOf(others, 'other update')}.` : '';
    const isUrgent = lead.severity === 'high' || lead.isAtNight || URGENT_KINDS.includes(lead.kind);
    const notice = {
      id: lead.id,
      tag: lead.type === 'reminder' ? planKey(lead) : lead.id,
      type: lead.type,
      kind: lead.kind,
      channel: switchOf(lead) ?? 'late',
      title: lead.title,
      body: lead.body + more,
      isUrgent,
      target: targetOf(lead),
    };
    return { notice, covered };
  });
}

/** Newer word of someone's journey makes the older untrue, as an arrival does a late alert. */
export const isOvertakenBy = (older, newer) =>
  older.type === 'arrival' &&
  newer.type === 'arrival' &&
  older.target.userId === newer.target.userId;
