import { HOUR } from '../rules/time.js';

/** A mail that has not gone after this long is given up. */
export const MAIL_TRIED_FOR = 48 * HOUR;

const MAIL_PROBLEMS = {
  noMailServer: 'your server has no mail set up',
  unknownAddress: 'there is no such address',
  refused: 'the mail server refused it',
  unreachable: 'the mail server cannot be reached',
  wrongPassword: "the mail server refused your server's password",
  insecure: 'the mail server offers no secure connection',
  tooLate: 'your server was off for too long',
};

export const explainMailProblem = (problem) => MAIL_PROBLEMS[problem];

/** What became of a mail, `{state, problem}`, as a tone and a sentence. */
export function describeMail({ state, problem }) {
  const cause = explainMailProblem(problem);
  if (state === 'done') return { tone: 'good', text: 'The e-mail was sent.' };
  if (state === 'failed') return { tone: 'danger', text: `The e-mail was not sent: ${cause}.` };
  if (state === 'skipped') return { tone: 'neutral', text: 'No e-mail was needed.' };
  return problem
    ? { tone: 'warning', text: `The e-mail is not sent yet: ${cause}. Your server keeps trying.` }
    : { tone: 'neutral', text: 'The e-mail is waiting to be sent.' };
}
