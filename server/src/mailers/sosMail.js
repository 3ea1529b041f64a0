import { SOS_ADVICE } from '@tracker/shared';

export function sosMail(to, { title, body, link }, reason) {
  const paragraphs = [body, link, SOS_ADVICE, reason];
  return { to, subject: title, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}
