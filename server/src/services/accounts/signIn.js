import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, MINUTE, SECOND } from '@tracker/shared';
import { readFailure } from '../../mailers/failures.js';
import { signInCodeMail } from '../../mailers/signInCode.js';
import { signUpClosedMail } from '../../mailers/signUpClosed.js';
import { deleteSignInCode, saveSignInCode, spendSignInTry } from '../../models/signInCodes.js';
import { findUserByEmail } from '../../models/users.js';
import { invalid, Refusal } from '../../refusals.js';
import { limitAttempts } from './attempts.js';
import { digest, randomText } from '../secrets.js';
import { startSession } from './sessions.js';

const CODE = { minutes: LIMITS.signInCodeMinutes, mostTries: 5 };

// The app waits 12 s for an answer. A slower mail server is left to finish by itself.
const MAIL_AWAITED_FOR = 8 * SECOND;

const hashCode = (email, code) => digest(`${email} ${code}`);

// Many providers deliver j.o+1@ and jo+2@ to one mailbox.
const mailboxOf = (email) =>
  email.replace(/^[^@]*/, (name) => name.split('+')[0].replaceAll('.', ''));

async function maySignIn(db, { signUpEmails }, email) {
  const isListed =
    !signUpEmails ||
    signUpEmails.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry));
  return Boolean(await findUserByEmail(db, email)) || isListed;
}

/** Every address gets the same answer by the same steps, so only its own mailbox learns whether it is let in. */
export async function sendSignInCode({ db, config, mailer, log, print }, email) {
  await limitAttempts(db, 'codeRequest', email);
  if (mailer.isReal) await limitAttempts(db, 'mailboxRequest', mailboxOf(email));
  const isLetIn = await maySignIn(db, config, email);
  const code = randomText('0123456789', 6);
  await saveSignInCode(db, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: Date.now() + CODE.minutes * MINUTE,
  });
  const mail = isLetIn ? signInCodeMail(email, code, CODE.minutes) : signUpClosedMail(email);
  const sending = mailer.send(mail).catch((error) => {
    log.error(readFailure(error), 'A sign-in code could not be mailed');
    throw new Refusal(
      503,
      'The server could not send the e-mail. Try again, or tell whoever runs it.',
    );
  });
  await Promise.race([sending, sleep(MAIL_AWAITED_FOR, null, { ref: false })]);
  if (!mailer.isReal)
    print(isLetIn ? `Sign-in code for ${email}: ${code}` : `${email} is not in SIGN_UP_EMAILS.`);
  return { sentBy: mailer.isReal ? 'email' : 'terminal' };
}

export async function checkSignInCode({ db, config, transact }, { email, code, ...device }) {
  await limitAttempts(db, 'codeGuess', email);
  // A refusal is returned, not thrown, so that the spent try is committed.
  const outcome = await transact(async (tx) => {
    const stored = await spendSignInTry(tx.db, email, { now: tx.now, mostTries: CODE.mostTries });
    if (!stored) return invalid('That code has run out. Ask for a new one.', 'code');
    if (stored.codeHash !== hashCode(email, code) || !(await maySignIn(tx.db, config, email)))
      return invalid('That code is not right. Check it and try again.', 'code');
    await deleteSignInCode(tx.db, email);
    return startSession(tx, email, device);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
