export const signUpClosedMail = (to) => ({
  to,
  subject: 'This Family Tracker server is private',
  text: 'A sign-in code was asked for, but this address is not on the list of those that may make an account. Ask whoever runs the server to add it.\n\nIf you did not ask, you can ignore this mail.\n',
});
