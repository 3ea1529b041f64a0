import { describeMail } from '@tracker/shared';

const ICONS = {
  good: 'check-circle',
  neutral: 'clock-outline',
  warning: 'alert',
  danger: 'close-circle',
};

/** A row's icon, tone and detail for an outcome. */
export const asRow = ({ tone, text }) => ({ icon: ICONS[tone], tone, detail: text });

/** What became of a message to a member, on their phones and by mail. */
export function describeDelivery({ shown, muted, phones, mail }) {
  const byMail = mail && describeMail(mail);
  if (shown > 0) return { tone: 'good', text: 'Shown on their phone.' };
  const onPhones =
    (phones === 0 && 'No phone of theirs is signed in.') ||
    (muted === phones && 'Their phone has it, but has these alerts muted.') ||
    'No phone of theirs has shown it yet.';
  return {
    tone: byMail?.tone ?? 'neutral',
    text: [onPhones, byMail?.text].filter(Boolean).join(' '),
  };
}
