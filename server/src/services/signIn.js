import { MINUTE } from '@tracker/shared';
import { signInCodeMail } from '../mailers/signInCode.js';
import { deleteSignInCode, saveSignInCode, spendSignInTry } from '../models/signInCodes.js';
import { invalid, Refusal } from '../refusals.js';
import { limitAttempts } from './attempts.js';
import { digest, randomText } from './secrets.js';
import { startSession } from './sessions.js';

const CODE = { minutes: 10, mostTries: 5 };

const hashCode = (email, code) => digest(`${email} ${code}`);

export async function sendSignInCode({ db, mailer, log, print }, email) {
  await limitAttempts(db, 'codeRequest', email);
  const code = randomText('0123456789', 6);
  await saveSignInCode(db, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: Date.now() + CODE.minutes * MINUTE,
  });
  try {
    await mailer.send(signInCodeMail(email, code, CODE.minutes));
  } catch (error) {
    log.error({ err: error }, 'A sign-in code could not be mailed');
    throw new Refusal(
      503,
      'The server could not send the e-mail. Try again, or tell whoever runs it.',
    );
  }
  if (!mailer.isReal) print(`Sign-in code for ${email}: ${code}`);
  return { sentBy: mailer.isReal ? 'email' : 'terminal' };
}

export async function checkSignInCode({ db, transact }, { email, code }) {
  await limitAttempts(db, 'codeGuess', email);
  // A refusal is returned, not thrown, so that the spent try is committed.
  const outcome = await transact(async (tx) => {
    const stored = await spendSignInTry(tx.db, email, { now: tx.now, mostTries: CODE.mostTries });
    if (!stored) return invalid('That code has run out. Ask for a new one.', 'code');
    if (stored.codeHash !== hashCode(email, code))
      return invalid('That code is not right. Check it and try again.', 'code');
    await deleteSignInCode(tx.db, email);
    return startSession(tx, email);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
