import {
  ALERT_QUIET_TIME,
  alertKey,
  DAY,
  isSwitchedOn,
  LIMITS,
  MINUTE,
  toIso,
} from '@tracker/shared';
import { randomUUID } from 'expo-crypto';
import mitt from 'mitt';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { coalesced } from '../concurrency';
import { isAppActive } from '../platform/appState';
import { isOvertakenBy, toNotices } from './notices';
import { openPlan } from './plan';
import { systemNotifications } from './systemNotifications';

// The server keeps an alert for 30 days, so it cannot come again after that.
const REMEMBERED_FOR = 31 * DAY;
const CHECK_INTERVAL = MINUTE;

// The phone and the server can both raise the same health alert, under different ids.
const healthKey = (alert) => alert.type === 'health' && `${alert.vehicleId} ${alertKey(alert)}`;

/**
 * Shows each alert once, whichever way it comes, and confirms to the server only what it showed.
 * Where the system cannot show one, it becomes a `banner` inside the app.
 */
export async function openNotifier({ api, storage }) {
  const saved = { shown: {}, toldAt: {}, preferences: {}, ...(await storage.read('notifier')) };
  const state = createStore(() => ({ access: null, banners: [] }));
  const { on, emit } = mitt();
  const serially = pLimit(1);
  const plan = await openPlan(storage);
  let comingNotices = null;
  let checkedAt = 0;
  let isClosed = false;

  const save = () => storage.write('notifier', saved);

  function isNews(alert) {
    const isRepeat =
      Math.abs(Date.parse(alert.at) - saved.toldAt[healthKey(alert)]) < ALERT_QUIET_TIME;
    return (
      !saved.shown[alert.id] &&
      !isRepeat &&
      !plan.covers(alert) &&
      isSwitchedOn(alert, saved.preferences)
    );
  }

  async function present(notice) {
    if (isClosed) return false;
    if (await systemNotifications.show(notice)) return true;
    if (!isAppActive()) return false;
    state.setState(({ banners }) => ({
      banners: [...banners.filter((banner) => !isOvertakenBy(banner, notice)), notice],
    }));
    return true;
  }

  /** Gives the alerts that need no more showing. */
  const show = (alerts) =>
    serially(async () => {
      for (const { notice, covered } of toNotices(alerts.filter(isNews))) {
        if (!(await present(notice))) continue;
        const recent = Object.entries(saved.shown).filter(
          ([, at]) => Date.now() - at < REMEMBERED_FOR,
        );
        saved.shown = Object.fromEntries([...recent, ...covered.map(({ id }) => [id, Date.now()])]);
        for (const alert of covered.filter(healthKey))
          saved.toldAt[healthKey(alert)] = Date.parse(alert.at);
        await save();
      }
      return alerts.filter((alert) => !isNews(alert));
    });

  async function deliver(alerts) {
    if (alerts.length === 0) return;
    emit('alerts', alerts);
    const done = await show(alerts);
    if (done.length > 0) await api.alerts.confirm(done.map(({ id }) => id));
    if (done.length === LIMITS.alertsAtOnce) await fetchAndDeliver();
  }

  async function fetchAndDeliver() {
    checkedAt = Date.now();
    await deliver((await api.alerts.unconfirmed()).items);
  }
  const check = coalesced(fetchAndDeliver);

  const replan = () =>
    serially(() => comingNotices && !isClosed && plan.replaceWith(comingNotices));

  async function takeAccess(asked) {
    state.setState({ access: await asked });
    await replan();
  }

  return {
    state,
    deliver,
    check,
    /** Asks for leave to notify, if the system still lets the app ask. */
    register: () => takeAccess(systemNotifications.ask()),
    onReceive: (handler) => on('alerts', handler),
    onTap: systemNotifications.onTap,
    /** Shows one or more alerts that the phone raised by itself. */
    schedule: (...alerts) =>
      show(
        alerts.map((alert) => ({ id: randomUUID(), ...alert, at: toIso(alert.at ?? Date.now()) })),
      ),
    /** Replaces the notices that are to show later, each at its `at`. */
    plan(notices) {
      comingNotices = notices;
      return replan();
    },

    /** Fetching finds the others that were raised with this one, so that they make one notice. */
    hearOf: (alert) => check().catch(() => deliver([alert])),
    dismiss: (id) =>
      state.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) })),
    dismissKind: (kind) =>
      state.setState(({ banners }) => ({
        banners: banners.filter((banner) => banner.kind !== kind),
      })),

    setPreferences(preferences) {
      saved.preferences = preferences;
      return save();
    },
    tick: async () => Date.now() - checkedAt >= CHECK_INTERVAL && check(),
    wake: () => Promise.all([takeAccess(systemNotifications.access()), check()]),
    close() {
      isClosed = true;
      return serially(systemNotifications.clear);
    },
  };
}
