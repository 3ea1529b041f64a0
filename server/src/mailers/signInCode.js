export const signInCodeMail = (to, code, minutes) => ({
  to,
  subject: `${code} is your Family Tracker sign-in code`,
  text: `Type ${code} into the app to sign in. It works once, for ${minutes} minutes.\n\nIf you did not ask for it, you can ignore this mail.\n`,
});
