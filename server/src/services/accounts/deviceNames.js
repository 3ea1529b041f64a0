import Bowser from 'bowser';

// What React Native's own networking calls itself.
const APPS = [
  [/^okhttp\//, 'Android phone'],
  [/\bCFNetwork\//, 'iPhone'],
];

/** What to call a sign-in in Settings, and whether it is a browser. */
export function describeDevice({ userAgent = '', deviceName } = {}) {
  const agent = userAgent.slice(0, 300);
  if (!agent.startsWith('Mozilla/')) {
    const name = APPS.find(([pattern]) => pattern.test(agent))?.[1] ?? 'A program';
    return { name: deviceName ?? name, isBrowser: false };
  }
  const { browser, os } = Bowser.parse(agent);
  const name = [browser.name || 'A browser', os.name].filter(Boolean).join(' on ');
  return { name: deviceName ?? name.slice(0, 60), isBrowser: true };
}
