export function sosMail(to, { title, body, link, advice }, reason) {
  const paragraphs = [body, link, advice, reason];
  return { to, subject: title, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}
