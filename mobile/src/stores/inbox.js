import { coalesced } from '../services/concurrency';
import { unattended } from '../services/unattended';
import { accountStore, reloadOn } from './accountStore';

const KEPT = 200;

const newestFirst = (a, b) => b.raisedAt.localeCompare(a.raisedAt) || b.at.localeCompare(a.at);

export const useInbox = accountStore('inbox', {
  cached: ({ alerts }) => ({ alerts }),

  create({ api }, set, get) {
    function merge(fresh, withdrawn = []) {
      const known = new Map((get().alerts ?? []).map((alert) => [alert.id, alert]));
      for (const alert of fresh)
        known.set(alert.id, {
          ...alert,
          isRead: alert.isRead || Boolean(known.get(alert.id)?.isRead),
        });
      for (const id of withdrawn) known.delete(id);
      set({ alerts: [...known.values()].sort(newestFirst).slice(0, KEPT) });
    }

    const showRead = ({ ids }) =>
      set({
        alerts: get().alerts?.map((alert) =>
          ids.includes(alert.id) ? { ...alert, isRead: true } : alert,
        ),
      });

    return {
      alerts: null,
      merge,
      showRead,
      load: coalesced(async () => {
        const withdrawn = new Set(get().alerts?.map(({ id }) => id));
        const { items } = await api.alerts.page({ limit: KEPT });
        items.forEach(({ id }) => withdrawn.delete(id));
        merge(items, withdrawn);
      }),
      markRead(ids) {
        showRead({ ids });
        unattended(api.alerts.markRead(ids));
      },
      sendTest: api.alerts.sendTest,
    };
  },

  start(account, store) {
    const { load, merge, showRead } = store.getState();
    reloadOn(account, [], load);
    account.notifier.onReceive(merge);
    account.connection.on('alerts.read', showRead);
  },
});

export const useUnreadCount = () =>
  useInbox((state) => state.alerts?.filter(({ isRead }) => !isRead).length ?? 0);
