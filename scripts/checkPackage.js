// Installs the package outside the checkout, and uses it as a family would.
// It packs the checkout, unless given something else for npm to install, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { eventually, signIn } from '../server/test/support/client.js';
import {
  familyWithHome,
  GATE_M,
  pairedCar,
  parked,
  record,
} from '../server/test/support/factories.js';

const CHECKOUT = new URL('..', import.meta.url);
const START_TIMEOUT_MS = 60_000;

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, stdio: ['ignore', 'pipe', 'inherit'] });

function pack(folder) {
  npm(CHECKOUT, 'pack', '--pack-destination', folder, '--loglevel=warn');
  return path.join(folder, readdirSync(folder)[0]);
}

function install(folder, spec) {
  writeFileSync(
    path.join(folder, 'package.json'),
    JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
  );
  npm(folder, 'install', spec);
  const installed = JSON.parse(npm(folder, 'query', '*')).map(({ name }) => name ?? '');
  assert.deepEqual(
    installed.filter((name) => /^(react|expo)(-|$)/.test(name)),
    [],
  );
  assert.deepEqual(
    installed.filter((name) => name === 'better-sqlite3'),
    ['better-sqlite3'],
  );
}

async function checkWebApp({ url }) {
  const page = await (await fetch(url)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(page) ?? assert.fail(`No app in: ${page}`);
  const bundle = await fetch(new URL(bundlePath, url));
  assert.equal(bundle.status, 200);
  assert.match(await bundle.text(), /auth\/otp\/request/);
}

async function checkArrival({ parent, teen }) {
  await teen.post('/pings', parked());
  const alerts = await parent.list('/alerts');
  assert.deepEqual(
    alerts.map(({ kind }) => kind),
    ['arrived'],
  );
}

async function checkHealthAlert(owner, car) {
  const { alerts } = await owner.post(car.readings, record({ dtc: ['P0420'] }));
  assert.deepEqual(
    alerts.filter(({ type }) => type === 'health').map(({ code }) => code),
    ['P0420'],
  );
}

async function checkVin(user) {
  assert.match(JSON.stringify(await user.get('/vin?vin=1HGCM82633A004352')), /Accord/);
}

async function checkAnswer(owner, car) {
  const listener = await owner.listen();
  const data = { id: 'first', vehicleId: car.id, text: 'What is wrong with my car?' };
  listener.socket.send(JSON.stringify({ type: 'chat.send', data }));
  await eventually(() => assert.match(listener.of('chat.done')[0]?.text, /P0420/));
  listener.socket.close();
}

/** Runs the installed command for the length of `use`. */
async function whileRunning(folder, args, use) {
  const child = spawn(path.join(folder, 'node_modules/.bin/family-tracker'), args, {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const server = { printed: [], signIn: (name) => signIn(server, name) };
  createInterface({ input: child.stdout }).on('line', (line) => server.printed.push(line));
  try {
    server.url = await eventually(
      () =>
        /running at (\S+)/.exec(server.printed.join('\n'))?.[1] ??
        assert.fail(`${args[0]} did not start`),
      START_TIMEOUT_MS,
    );
    await use(server);
  } finally {
    child.kill();
    await exited;
  }
}

const folder = mkdtempSync(path.join(tmpdir(), 'tracker-package-'));
try {
  install(folder, process.argv[2] ?? pack(folder));
  await whileRunning(folder, ['serve'], async (server) => {
    await checkWebApp(server);
    const family = await familyWithHome(server, GATE_M);
    await checkArrival(family);
    const car = await pairedCar(family.parent);
    await checkHealthAlert(family.parent, car);
    await checkVin(family.parent);
    await checkAnswer(family.parent, car);
  });
  await whileRunning(folder, ['demo', '--idle'], checkWebApp);
  console.log(
    'The installed copy serves the app, alerts, decodes a VIN, answers, and runs the demo.',
  );
} finally {
  rmSync(folder, { recursive: true });
}
