import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE, SECOND } from '@tracker/shared';
import nodemailer from 'nodemailer';

// A server that has the message may take ten minutes to say so (RFC 5321, 4.5.3.2.6). Hanging up
// sooner sends a copy with every retry. Before the greeting, nothing can be doubled.
const TIMEOUTS = {
  connectionTimeout: 30 * SECOND,
  greetingTimeout: 2 * MINUTE,
  socketTimeout: 10 * MINUTE,
};
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** A password crosses no network in clear: without TLS from the start, STARTTLS is a must. */
export function withRequiredTls(smtpUrl) {
  const url = new URL(smtpUrl);
  if ((url.username || url.password) && !LOOPBACK.test(url.hostname))
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

/** Sends plain-text mail over the operator's SMTP server, or with none, into the outbox folder. */
export function createMailer({ smtpUrl, mailFrom, dataDir }) {
  if (smtpUrl) {
    const smtp = nodemailer.createTransport(
      { url: withRequiredTls(smtpUrl), ...TIMEOUTS },
      { from: mailFrom },
    );
    const closing = new AbortController();
    return {
      isReal: true,
      send: (mail) => smtp.sendMail({ ...mail, signal: AbortSignal.any([closing.signal]) }),
      /** Connects and signs in, and sends nothing. */
      probe: () => smtp.verify(),
      /** Gives up on whatever is still being sent. */
      close: () => closing.abort(),
    };
  }

  const composer = nodemailer.createTransport(
    { streamTransport: true, buffer: true },
    { from: mailFrom },
  );
  const outbox = path.join(dataDir, 'outbox');
  return {
    isReal: false,
    async send(mail) {
      const { message } = await composer.sendMail(mail);
      const name = `${Date.now()}-${randomUUID()}.eml`;
      await mkdir(outbox, { recursive: true, mode: 0o700 });
      // Written beside the outbox first, so that whoever watches it never reads half a mail.
      await writeFile(path.join(dataDir, name), message, { mode: 0o600 });
      await rename(path.join(dataDir, name), path.join(outbox, name));
    },
    close() {},
  };
}
