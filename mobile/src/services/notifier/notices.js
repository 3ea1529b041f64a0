import {
  countOf,
  groupBy,
  isUrgent,
  leadOf,
  storyOf,
  switchesOf,
  urgencyOf,
  worstFirst,
} from '@tracker/shared';
import { planKey } from './plan';

const TARGET_FIELDS = [
  'id',
  'type',
  'kind',
  'severity',
  'isAtNight',
  'isEnding',
  'vehicleId',
  'groupId',
  'userId',
  'senderId',
  'zoneId',
  'journeyId',
  'sosId',
];

/** What an alert is and is about: enough to open its screen, and to know when it is overtaken. */
const targetOf = (alert) =>
  Object.fromEntries(
    TARGET_FIELDS.filter((name) => alert[name] != null).map((name) => [name, alert[name]]),
  );

function subjectOf(alert) {
  const { id, type, vehicleId, userId } = alert;
  if (vehicleId) return `${type} ${vehicleId}`;
  // Urgent news is folded only into more of its own story.
  return isUrgent(alert) ? (storyOf(alert) ?? id) : (userId ?? id);
}

const inOrderRaised = (a, b) =>
  (a.raisedAt ?? a.at).localeCompare(b.raisedAt ?? b.at) || a.at.localeCompare(b.at);

function pickLead(alerts) {
  if (alerts[0].type === 'health') return [...alerts].reverse().sort(worstFirst)[0];
  return isUrgent(alerts[0]) ? leadOf(alerts) : alerts.at(-1);
}

/** Alerts that come together become one notice for each person, car or alarm, the most urgent first. */
export function toNotices(alerts) {
  return [...groupBy([...alerts].sort(inOrderRaised), subjectOf).values()]
    .map((covered) => {
      const lead = pickLead(covered);
      const others = covered.length - 1;
      const more = others > 0 ? ` Plus ${countOf(others, 'other update')}.` : '';
      const notice = {
        id: lead.id,
        tag: lead.type === 'reminder' ? planKey(lead) : lead.id,
        channel: channelOf(lead),
        title: lead.title,
        body: lead.body + more,
        isUrgent: isUrgent(lead),
        target: targetOf(lead),
      };
      return { notice, covered };
    })
    .sort((a, b) => urgencyOf(b.notice.target) - urgencyOf(a.notice.target));
}

/** Android's channels follow the app's switches. */
export const channelOf = (alert) => switchesOf(alert)[0] ?? 'late';
