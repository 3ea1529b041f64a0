import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';

const refusal = (answer) =>
  answer
    ? Object.assign(new Error(answer.slice(4)), { responseCode: Number(answer.slice(0, 3)) })
    : null;

/**
 * A real SMTP server on this machine, with no STARTTLS and no `nobody@`. Its `faults` can be
 * answers to give at `connect`, `recipient` and `data`, `isGreylisting`, `hangs`, and `slowMs`.
 */
export async function startSmtp() {
  const smtp = { mails: [], passwords: [], faults: {}, hung: [] };
  const greylisted = new Set();

  function answerRecipient(address) {
    if (address.startsWith('nobody@')) return '550 5.1.1 No such mailbox';
    const isNew = smtp.faults.isGreylisting && !greylisted.has(address) && greylisted.add(address);
    return isNew ? '451 4.7.1 Greylisted, try again later' : smtp.faults.recipient;
  }

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) => done(refusal(smtp.faults.connect)),
    onAuth: ({ username, password }, session, done) =>
      done(null, smtp.passwords.push(password) && { user: username }),
    onRcptTo({ address }, session, done) {
      if (smtp.faults.hangs) smtp.hung.push(() => done(refusal('421 4.4.2 Timed out')));
      else done(refusal(answerRecipient(address)));
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const { data, slowMs = 0 } = smtp.faults;
      if (!data)
        smtp.mails.push({ to: envelope.rcptTo[0].address, source, takenAt: performance.now() });
      await sleep(slowMs);
      done(refusal(data));
    },
  });
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(smtp, {
    /** Replaces the faults, and lets go of whoever was left hanging. */
    setFaults(faults = {}) {
      smtp.faults = faults;
      smtp.hung.splice(0).forEach((release) => release());
    },
    textsTo: (address) =>
      smtp.mails
        .filter(({ to }) => to === address)
        .map(({ source }) => source.replaceAll('=\r\n', '').replaceAll('\r\n ', ' ')),
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'tracker@example.com',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
