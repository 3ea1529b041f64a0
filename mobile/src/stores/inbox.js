import { isOvertakenBy } from '@tracker/shared';
import { coalesced } from '../services/concurrency';
import { unattended } from '../services/unattended';
import { accountStore, reloadOn } from './accountStore';

const KEPT = 200;

const newestFirst = (a, b) => b.raisedAt.localeCompare(a.raisedAt) || b.at.localeCompare(a.at);

export const useInbox = accountStore('inbox', {
  cached: ({ alerts }) => ({ alerts }),

  create({ api, notifier, outbox }, set, get) {
    const retract = (ids) => ids.length > 0 && notifier.retract(({ id }) => ids.includes(id));

    function merge(fresh, withdrawnIds = []) {
      const known = new Map((get().alerts ?? []).map((alert) => [alert.id, alert]));
      for (const alert of fresh) {
        const before = known.get(alert.id);
        known.set(alert.id, {
          ...before,
          ...alert,
          isRead: alert.isRead || Boolean(before?.isRead),
        });
      }
      for (const id of withdrawnIds) known.delete(id);
      set({ alerts: [...known.values()].sort(newestFirst).slice(0, KEPT) });
    }

    function showRead({ ids }) {
      set({
        alerts: get().alerts?.map((alert) =>
          ids.includes(alert.id) ? { ...alert, isRead: true } : alert,
        ),
      });
    }

    const loadPaths = coalesced(async () => set({ paths: await api.alerts.paths() }));

    return {
      alerts: null,
      paths: null,
      merge,
      showRead,
      loadPaths,
      withdraw: ({ ids }) => merge([], ids),
      load: coalesced(async () => {
        const withdrawn = new Set(get().alerts?.map(({ id }) => id));
        const { items, next } = await api.alerts.page({ limit: KEPT });
        items.forEach(({ id }) => withdrawn.delete(id));
        merge(items, withdrawn);
        // With more pages, one that is missing may only have been pushed off this one.
        retract([
          ...(next ? [] : withdrawn),
          ...items.filter(({ isRead }) => isRead).map(({ id }) => id),
        ]);
      }),
      /** It shows at once, and reaches the server whenever there is a signal. */
      markRead(ids) {
        showRead({ ids });
        retract(ids);
        unattended(outbox.add('read', { ids }));
      },
      sendTest: () => api.alerts.sendTest().then(loadPaths),
    };
  },

  start(account, store) {
    const { load, merge, showRead, withdraw } = store.getState();
    reloadOn(account, [], load);
    account.notifier.onReceive(merge);
    account.connection.on('alerts.read', showRead);
    account.connection.on('alerts.withdrawn', withdraw);
  },
});

export const useUnreadCount = () =>
  useInbox((state) => state.alerts?.filter(({ isRead }) => !isRead).length ?? 0);

/** An alert, or the newer one that has overtaken it. */
export const useStoryLead = (id) =>
  useInbox(({ alerts }) => {
    const index = alerts?.findIndex((alert) => alert.id === id) ?? -1;
    if (index < 0) return null;
    return (
      alerts.slice(0, index).find((newer) => isOvertakenBy(alerts[index], newer)) ?? alerts[index]
    );
  });
