export function missedAlertsMail(to, alerts, publicUrl) {
  const more = alerts.length > 1 ? ` (and ${alerts.length - 1} more)` : '';
  const paragraphs = [
    ...alerts.map(({ title, body }) => `${title}\n${body}`),
    `This came by e-mail because no phone of yours confirmed it. Open the app for more: ${publicUrl}`,
  ];
  return { to, subject: alerts.at(-1).title + more, text: `${paragraphs.join('\n\n')}\n` };
}
