import { createInterface } from 'node:readline';
import { createApi, serverAddressSchema } from '@tracker/shared';

/** Signs a command in to a running server, and gives its API and a way to sign out again. */
export async function signIn({ server, email }) {
  const address = serverAddressSchema.safeParse(
    server ?? `http://127.0.0.1:${process.env.PORT || 3000}`,
  );
  if (address.error) throw new Error(`--server: ${address.error.issues[0].message}`);
  const serverUrl = address.data;
  const open = createApi({ serverUrl });
  const info = await open.account.serverInfo().catch(() => {
    throw new Error(`No server answers at ${serverUrl}. Start one, or name yours with --server.`);
  });

  if (process.env.TRACKER_TOKEN) {
    return {
      api: createApi({ serverUrl, token: process.env.TRACKER_TOKEN }),
      signOut: async () => {},
    };
  }
  const { token } =
    info.standIn && !email
      ? await open.standIn.enter('teen', { isReplay: true })
      : await askForCode(open, email);
  const api = createApi({ serverUrl, token });
  return { api, signOut: api.account.signOut };
}

async function askForCode(api, knownEmail) {
  const terminal = createInterface({ input: process.stdin });
  const lines = terminal[Symbol.asyncIterator]();
  async function ask(question) {
    process.stdout.write(question);
    const { value, done } = await lines.next();
    if (done)
      throw new Error('Signing in needs an answer. In a script, set TRACKER_TOKEN instead.');
    return value;
  }
  try {
    const email = knownEmail ?? (await ask('E-mail address of the account: '));
    await api.account.requestCode(email);
    return await api.account.checkCode(email, await ask('Sign-in code: '), 'The replay command');
  } finally {
    terminal.close();
  }
}
