export function sosMail(to, { title, body, link }, reason) {
  const paragraphs = [
    body,
    link,
    'Try to reach them now. If you cannot, call the emergency services.',
    reason,
  ];
  return { to, subject: title, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}
