import { createApi, findInvite } from '@tracker/shared';
import { create, useStore } from 'zustand';
import { beginSession, currentAccount, endSession, session } from '../services/account/session';
import { defaultServerUrl, takeLaunchLink } from '../services/platform/host';
import { unattended } from '../services/unattended';
import { useAppointments } from './appointments';
import { useChat } from './chat';
import { useContacts } from './contacts';
import { useGarage } from './garage';
import { useGroups } from './groups';
import { useInbox } from './inbox';
import { useProfile } from './profile';
import { useRecords } from './records';
import { useReminders } from './reminders';
import { useSos } from './sos';
import { useTrips } from './trips';

export const useSession = (selector) => useStore(session, selector);

/** An invite that was opened or pasted before signing in, kept until it can be shown. */
export const usePendingInvite = create(() => ({ invite: null }));

export async function restoreSession() {
  const invite = findInvite((await takeLaunchLink()) ?? '');
  if (invite) usePendingInvite.setState({ invite });
  await currentAccount();
}

export const suggestedServerUrl = () =>
  usePendingInvite.getState().invite?.serverUrl ??
  session.getState().last?.serverUrl ??
  defaultServerUrl;

// One that reads another comes after it.
const STORES = [
  useProfile,
  useGarage,
  useGroups,
  useTrips,
  useInbox,
  useReminders,
  useRecords,
  useAppointments,
  useChat,
  useContacts,
  useSos,
];
const opened = new WeakMap();

/** Loads the account's caches, and then connects. Screens wait only for the first. */
export function openStores(account) {
  async function open() {
    await Promise.all(STORES.map((store) => store.open(account)));
    for (const work of [account.connection.start, account.tracker.wake, account.notifier.wake])
      unattended(work());
  }
  if (!opened.has(account)) opened.set(account, open());
  return opened.get(account).catch((error) => {
    opened.delete(account);
    throw error;
  });
}

/** What a server says of itself, once it is known to be one of ours. */
export async function describeServer(serverUrl) {
  const serverInfo = await createApi({ serverUrl })
    .account.serverInfo()
    .catch((error) => {
      throw error.status === 404
        ? new Error('That address is not a Family Tracker server.')
        : error;
    });
  return { serverUrl, serverInfo };
}

export const requestCode = ({ serverUrl }, email) =>
  createApi({ serverUrl }).account.requestCode(email);

export async function signInWithCode(server, email, code) {
  await beginSession({ ...server, ...(await createApi(server).account.checkCode(email, code)) });
}

export async function enterStandIn(server, role) {
  await beginSession({ ...server, ...(await createApi(server).standIn.enter(role)) });
}

/** Signs out on this phone even if the server cannot be told. */
export async function signOut(account) {
  const api = createApi({ serverUrl: account.serverUrl, token: await account.readToken() });
  await endSession(account);
  await unattended(api.account.signOut());
}

export async function deleteAccount(account) {
  // Other calls meet a 401 before this one is answered, and would end it as a lapsed sign-in.
  account.isBeingDeleted = true;
  try {
    await account.api.account.remove();
    await endSession(account);
  } finally {
    account.isBeingDeleted = false;
  }
}
