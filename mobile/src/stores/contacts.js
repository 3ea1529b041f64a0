import { coalesced } from '../services/concurrency';
import { accountStore, followedBy, reloadOn } from './accountStore';

export const useContacts = accountStore('contacts', {
  cached: ({ contacts }) => ({ contacts }),

  create({ api }, set) {
    const { all, add, change, remove } = api.sos.contacts;
    const load = coalesced(async () => set({ contacts: await all() }));
    const thenLoad = followedBy(load);
    return {
      contacts: null,
      load,
      add: thenLoad(add),
      change: thenLoad(change),
      remove: thenLoad(remove),
    };
  },

  start: (account, store) => reloadOn(account, ['contact.changed'], store.getState().load),
});
