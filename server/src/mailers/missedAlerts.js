import { leadOf } from '@tracker/shared';

/** One mail for alerts that are oldest first. The most urgent that still stands leads it. */
export function missedAlertsMail(to, alerts, publicUrl) {
  const lead = leadOf(alerts);
  const more = alerts.length > 1 ? ` (and ${alerts.length - 1} more)` : '';
  const paragraphs = [
    ...[lead, ...alerts.filter((alert) => alert !== lead)].map(
      ({ title, body }) => `${title}\n${body}`,
    ),
    `This came by e-mail because no phone of yours confirmed it. Open the app for more: ${publicUrl}`,
  ];
  return { to, subject: lead.title + more, text: `${paragraphs.join('\n\n')}\n` };
}
