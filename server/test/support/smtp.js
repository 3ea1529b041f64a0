import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on this machine. While `isDown`, it turns every connection away. It has no `nobody@`. */
export async function startSmtp() {
  const smtp = { mails: [], isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (session, done) =>
      done(smtp.isDown ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onRcptTo: ({ address }, session, done) =>
      done(
        address.startsWith('nobody@')
          ? Object.assign(new Error('No such mailbox'), { responseCode: 550 })
          : null,
      ),
    async onData(stream, { envelope }, done) {
      smtp.mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(smtp, {
    textsTo: (address) =>
      smtp.mails
        .filter(({ to }) => to === address)
        .map(({ source }) => source.replaceAll('=\r\n', '')),
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'tracker@example.com',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
