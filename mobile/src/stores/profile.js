import { coalesced } from '../services/concurrency';
import { ownTimeZone } from '../wording/time';
import { accountStore, reloadOn, whenChanged } from './accountStore';

export const useProfile = accountStore('profile', {
  cached: ({ user, notifications, serverInfo, town }) => ({
    user,
    notifications,
    serverInfo,
    town,
  }),

  create: ({ api, user, serverInfo }, set, get) => ({
    user,
    serverInfo,
    notifications: null,
    town: null,

    load: coalesced(async () => {
      const [fresh, notifications, info] = await Promise.all([
        api.account.read(),
        api.account.notifications(),
        api.account.serverInfo(),
      ]);
      set({ user: fresh, notifications, serverInfo: info });
      if (info.standIn && !get().town) set({ town: await api.standIn.town() });
      // The server words its alerts in this phone's time.
      const timeZone = ownTimeZone();
      if (timeZone !== fresh.timeZone) await api.account.change({ timeZone });
    }),
    change: async (changes) => set({ user: await api.account.change(changes) }),
    setNotifications: async (changes) =>
      set({ notifications: await api.account.setNotifications(changes) }),
  }),

  start(account, store) {
    reloadOn(account, [], store.getState().load);
    whenChanged([store], ({ notifications }) => notifications, account.notifier.setPreferences);
  },
});

export const useUnits = () => useProfile((state) => state.user.units);
export const useMyId = () => useProfile((state) => state.user.id);
