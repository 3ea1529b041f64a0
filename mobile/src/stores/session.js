import { findInvite } from '@tracker/shared';
import { create, useStore } from 'zustand';
import { currentAccount, session } from '../services/account/session';
import { defaultServerUrl, launchLink } from '../services/platform/host';

export const useSession = (selector) => useStore(session, selector);

/** An invite that was opened or pasted before signing in, kept until it can be shown. */
export const usePendingInvite = create(() => ({ invite: null }));

export async function restoreSession() {
  const invite = findInvite(launchLink());
  if (invite) usePendingInvite.setState({ invite });
  await currentAccount();
}

export const suggestedServerUrl = () =>
  usePendingInvite.getState().invite?.serverUrl ??
  session.getState().last?.serverUrl ??
  defaultServerUrl;
