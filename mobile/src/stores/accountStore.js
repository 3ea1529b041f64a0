import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { unattended } from '../services/unattended';

export const AccountContext = createContext(null);

/** The signed-in account's running services. */
export const useAccount = () => useContext(AccountContext);

/**
 * Defines a store of which each account gets its own. `cached(state)` picks what is kept on disk,
 * `upgrade(cache)` converts one of an older `version`, and `start(account, store)` connects it to the services. Gives the store's hook, with `open`,
 * and with `of(account)` for other stores.
 */
export function accountStore(name, { create, cached, version = 1, upgrade = () => ({}), start }) {
  const stores = new WeakMap();
  const useAccountStore = (selector) => useStore(stores.get(useAccount()), selector);

  useAccountStore.of = (account) => stores.get(account);
  useAccountStore.open = async (account) => {
    const storage = {
      getItem: account.storage.read,
      setItem: (key, value) => unattended(account.storage.write(key, value)),
    };
    // A cache that is not converted is fetched again. Nothing unsent lives here.
    const options = {
      name: `cache:${name}`,
      version,
      migrate: upgrade,
      storage,
      partialize: cached,
      skipHydration: true,
    };
    const store = createStore(persist((set, get) => create(account, set, get), options));
    stores.set(account, store);
    await store.persist.rehydrate();
    start(account, store);
  };
  return useAccountStore;
}

/** Calls `listener` with what `select` picks, now and whenever that differs. Null is "not loaded". */
export function whenChanged(stores, select, listener) {
  let last = 'null';
  function check() {
    const value = select(...stores.map((store) => store.getState())) ?? null;
    if (JSON.stringify(value) === last) return;
    last = JSON.stringify(value);
    unattended(Promise.resolve(listener(value)));
  }
  check();
  stores.forEach((store) => store.subscribe(check));
}

/** Loads again on each of these frames, and on each connection, to catch up on any that were missed. */
export function reloadOn({ connection }, frameTypes, load) {
  for (const type of ['open', ...frameTypes]) connection.on(type, () => unattended(load()));
}

/** Wraps a write so that it loads afterwards. A write that landed has not failed because the load did. */
export const followedBy =
  (load) =>
  (call) =>
  async (...args) => {
    const answer = await call(...args);
    await unattended(load());
    return answer;
  };
