import { createClient } from './support/client.js';
import { useServer } from './support/server.js';
import { startSmtp } from './support/smtp.js';

let smtp;
beforeAll(async () => (smtp = await startSmtp()));
const server = useServer(() => ({
  ...smtp.settings,
  SIGN_UP_EMAILS: 'Jo@Example.com; @family.example.com',
}));
afterAll(() => smtp.close());

const call = (step, body) => createClient(server).try.post(`/auth/otp/${step}`, body);
const codeFor = (email) => /Subject: (\d{6})/.exec(smtp.textsTo(email).at(-1))?.[1];

test('listed addresses, listed domains and earlier accounts get in, and no answer tells them from the rest', async () => {
  const letIn = ['jo@example.com', 'sam@family.example.com', (await server.enter()).email];
  const keptOut = ['sam@example.com', 'sam@notfamily.example.com'];
  const answers = new Set();
  for (const email of [...letIn, ...keptOut]) {
    const asked = await call('request', { email });
    answers.add(
      JSON.stringify([
        asked,
        await call('verify', { email, code: codeFor(email) === '000000' ? '111111' : '000000' }),
      ]),
    );
  }
  expect(answers.size).toBe(1);

  for (const email of letIn)
    expect((await call('verify', { email, code: codeFor(email) })).status).toBe(200);
  for (const email of keptOut)
    expect([codeFor(email), smtp.textsTo(email)]).toEqual([
      undefined,
      [expect.stringContaining('is private')],
    ]);
});

test('spelling one mailbox many ways does not flood it', async () => {
  for (let i = 0; i < 35; i++)
    await call('request', { email: `${i % 2 ? 'vic.tim' : 'victim'}+${i}@example.com` });
  expect(smtp.mails.filter(({ to }) => to.startsWith('vic'))).toHaveLength(30);
});
