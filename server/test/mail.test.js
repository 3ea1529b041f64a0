import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, URGENCY } from '@tracker/shared';
import nodemailer from 'nodemailer';
import { readFailure } from '../src/mailers/failures.js';
import { withRequiredTls } from '../src/mailers/transport.js';
import { queueMails } from '../src/services/delivery/mailPath.js';
import { eventually } from './support/client.js';
import { family, familyWithHome, GATE_M, parked } from './support/factories.js';
import { runCommand } from './support/process.js';
import { skipTime, useServer } from './support/server.js';
import { startSmtp } from './support/smtp.js';
import { travellingOn } from './support/travelling.js';

let smtp;
beforeAll(async () => (smtp = await startSmtp()));
const server = useServer(() => smtp.settings);
afterAll(() => smtp.close());
afterEach(async () => {
  smtp.setFaults();
  await server.context.db.deleteFrom('deliveries').execute();
});
const { pass } = travellingOn(server);

async function sosTo(email = `${randomUUID()}@example.com`) {
  const user = await server.enter('Riley');
  await user.post('/contacts', { name: 'Mum', phone: '555-0100', email });
  const { id } = await user.post('/sos', { lat: 40.12345, lng: -75 });
  const outcome = async () => (await user.get(`/sos/${id}`)).contacts[0].mail;
  return { user, id, email, outcome };
}

test.each([
  [{ recipient: '550 relay not permitted' }, 'refused'],
  [{ recipient: '550 5.4.5 Daily sending quota exceeded' }, 'refused'],
  [{ recipient: '550 5.1.8 Sender address rejected' }, 'refused'],
  [
    { recipient: '550 5.1.1 <tracker@example.com>: Sender address rejected: User unknown' },
    'refused',
  ],
  [{ recipient: '552 5.2.2 Mailbox full' }, 'refused'],
  [{ isGreylisting: true }, 'refused'],
  [{ connect: '421 Down' }, 'refused'],
  [{ data: '554 5.7.1 Looks like spam: 40.12345' }, 'refused'],
])('%j is logged, shown as not sent yet, and tried again', async (faults, problem) => {
  smtp.setFaults(faults);
  server.logged.length = 0;
  const { email, outcome } = await sosTo();
  await eventually(async () => expect(await outcome()).toEqual({ state: 'waiting', problem }));
  expect(server.logged.join()).toMatch(/"responseCode":[45]\d\d.*A mail was not sent/);
  expect(server.logged.join()).not.toMatch(/40\.12345|example\.com/);

  smtp.setFaults();
  await pass(3 * MINUTE);
  expect([await outcome(), smtp.textsTo(email).length]).toEqual([
    { state: 'done', problem: null },
    1,
  ]);
});

test.each(['550 5.1.1 No such mailbox', '550 User unknown', '550 5.1.10 Null MX'])(
  '"%s" is given up at once, and the sender sees it on the SOS and on the contact',
  async (recipient) => {
    smtp.setFaults({ recipient });
    const { user, id, outcome } = await sosTo();
    await server.settle();
    const failed = { state: 'failed', problem: 'unknownAddress' };
    const [contact] = await user.list('/contacts');
    expect([
      await outcome(),
      contact.lastMail,
      (await user.get(`/sos/${id}`)).mailedContactIds,
    ]).toEqual([failed, failed, []]);
    expect(
      (await user.patch(`/contacts/${contact.id}`, { email: 'mum@example.com' })).lastMail,
    ).toBeNull();
  },
);

test('a server that takes 11 s to say that it has the mail gets one copy, however the clock runs on', async () => {
  smtp.setFaults({ slowMs: 11_000 });
  const { email, outcome } = await sosTo();
  await eventually(() => expect(smtp.textsTo(email)).toHaveLength(1));
  skipTime(5 * MINUTE);
  await server.settle();
  await pass(5 * MINUTE);
  expect([(await outcome()).state, smtp.textsTo(email).length]).toEqual(['done', 1]);
});

test('a server that hangs is never shown as having the mail, and holds up no alert', async () => {
  smtp.setFaults({ hangs: true });
  const { email, outcome } = await sosTo();
  await eventually(() => expect(smtp.hung).toHaveLength(1));
  const { parent, teen } = await familyWithHome({ signIn: server.enter }, GATE_M);
  await teen.post('/pings', parked());
  expect([(await outcome()).state, (await parent.list('/alerts')).length]).toEqual(['waiting', 1]);
  smtp.setFaults();
  await server.settle();
  await pass(3 * MINUTE);
  expect(smtp.textsTo(email)).toHaveLength(1);
});

test('a mail that is refused for two days is given up, and one that gets through late says its date', async () => {
  smtp.setFaults({ data: '554 Transaction failed' });
  const old = await sosTo();
  await pass(DAY + 20 * HOUR);
  const day = new Date(Date.now()).getUTCDate();
  const newer = await sosTo();
  await server.settle();
  await pass(5 * HOUR);
  smtp.setFaults();
  await pass(20 * MINUTE);
  expect([
    await old.outcome(),
    smtp.textsTo(old.email).filter((text) => text.includes('SOS from')),
  ]).toEqual([{ state: 'failed', problem: 'refused' }, []]);
  expect(smtp.textsTo(newer.email)).toEqual([
    expect.stringMatching(
      new RegExp(`Subject: SOS from Riley \\(delayed, from \\w+, \\w+ ${day}, 20\\d\\d`),
    ),
  ]);
});

test('an SOS that was ended before its mail could go sends only the ending', async () => {
  smtp.setFaults({ connect: '421 Down' });
  const { user, id, email } = await sosTo();
  await server.settle();
  await user.post(`/sos/${id}/end`);
  smtp.setFaults();
  await pass(5 * MINUTE);
  expect(smtp.textsTo(email)).toEqual([
    expect.stringMatching(/Subject: Riley is OK[^]*asked for help at/),
  ]);
});

test.each(['routine', 'sos'])(
  "a family's SOS goes ahead of 2,000 queued %s mails",
  async (urgency) => {
    smtp.setFaults({ slowMs: 300 });
    const { parent, teen } = await family({ signIn: server.enter });
    const mail = { to: 'other@example.com', subject: 'Other', text: '' };
    await server.context.transact((tx) =>
      queueMails(tx, null, Array(2000).fill({ mail, urgency: URGENCY[urgency] })),
    );
    const before = smtp.mails.length;
    await teen.post('/sos', {});
    await eventually(() => expect(smtp.textsTo(parent.email)).toHaveLength(1));
    expect(smtp.mails.findIndex(({ to }) => to === parent.email) - before).toBeLessThan(50);
  },
);

test('a name with a line break makes no header', async () => {
  const { parent, teen } = await familyWithHome({ signIn: server.enter }, GATE_M);
  await teen.patch('/account', { displayName: 'Riley\r\nBcc: x@example.com' });
  await teen.post('/pings', parked());
  await pass(MINUTE);
  const [{ source }] = smtp.mails.filter(({ to }) => to === parent.email);
  expect(source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});

describe('a password', () => {
  // The address is worked out for another machine, and the connection then goes to this one.
  async function sendAsIfTo(host, query = '') {
    const url = new URL(
      withRequiredTls(`smtp://user:secret@${host}:${new URL(smtp.settings.SMTP_URL).port}${query}`),
    );
    url.hostname = '127.0.0.1';
    smtp.passwords.length = 0;
    const sending = nodemailer
      .createTransport({ url: url.href })
      .sendMail({ from: 'a@example.com', to: 'b@example.com', text: '' });
    return [
      await sending.then(
        () => 'sent',
        (error) => readFailure(error).problem,
      ),
      smtp.passwords,
    ];
  }

  test.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
    'is not sent without STARTTLS (%s)',
    async (query) => {
      expect(await sendAsIfTo('mail.example.com', query)).toEqual(['insecure', []]);
    },
  );

  test('but for loopback', async () => {
    expect(await sendAsIfTo('localhost')).toEqual(['sent', ['secret']]);
  });
});

test('the paths say when mail is down, and the test alert tries it at once', async () => {
  const user = await server.enter();
  const paths = () => pass(MINUTE).then(() => user.get('/alerts/paths'));
  expect(await paths()).toEqual({ mailProblem: null, lastTest: null });
  smtp.setFaults({ connect: '421 Down' });
  expect((await paths()).mailProblem).toBe('refused');

  smtp.setFaults({ recipient: '550 relay not permitted' });
  await user.post('/alerts/test');
  await user.post('/alerts/received', { ids: [(await user.list('/alerts'))[0].id] });
  expect(await paths()).toMatchObject({
    mailProblem: 'refused',
    lastTest: { shown: 1, mail: { problem: 'refused' } },
  });
  smtp.setFaults();
  expect(await paths()).toMatchObject({ mailProblem: null, lastTest: { mail: { state: 'done' } } });
});

test("the command sends a test mail, and prints the server's answer", async () => {
  const run = (address, settings = smtp.settings) => runCommand(['test-mail', address], settings);
  expect(await run(' Jo@Example.com')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('250 OK'),
  });
  expect(smtp.textsTo('jo@example.com')).toHaveLength(1);
  expect([
    await run('nobody@example.com'),
    await run('jo'),
    await run('jo@example.com', {}),
  ]).toMatchObject(
    [/no such address.*\n550 5.1.1/, /e-mail address like/, /SMTP_URL is not set/].map((words) => ({
      code: 1,
      stderr: expect.stringMatching(words),
    })),
  );
});
