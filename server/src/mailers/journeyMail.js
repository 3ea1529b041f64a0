/** For an emergency contact. There is no `traveller` to name once their account is deleted. */
export function journeyMail(to, { title, body }, traveller) {
  const reason =
    traveller && `${traveller.email} asked Family Tracker to tell you how this journey goes.`;
  return {
    to,
    replyTo: traveller?.email,
    subject: title,
    text: `${[body, reason].filter(Boolean).join('\n\n')}\n`,
  };
}
