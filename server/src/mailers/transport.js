import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** Sends plain-text mail over the operator's SMTP server, or with none, into the outbox folder. */
export function createMailer({ smtpUrl, mailFrom, dataDir }) {
  if (smtpUrl) {
    const timeouts = {
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    };
    const smtp = nodemailer.createTransport({ url: smtpUrl, ...timeouts }, { from: mailFrom });
    return { isReal: true, send: (mail) => smtp.sendMail(mail) };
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
  };
}
