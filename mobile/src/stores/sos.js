import { dialable, SECOND, toIso, wordSos } from '@tracker/shared';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { withNewestPlace } from '../services/outbox/sosCall';
import { isAppActive, onAppHidden } from '../services/platform/appState';
import { thump } from '../services/platform/haptics';
import { canOpenComposerUnasked, composeText } from '../services/platform/textMessage';
import { unattended } from '../services/unattended';
import { formatRecent } from '../wording/time';
import { accountStore } from './accountStore';
import { useContacts } from './contacts';
import { useOutbox } from './live';
import { useProfile } from './profile';

export const SOS_COUNTDOWN_SECONDS = 5;

export const useSos = accountStore('sos', {
  cached: () => ({}),

  create(account, set, get) {
    const { outbox, tracker } = account;
    let countdown = null;

    function stopCounting() {
      clearInterval(countdown?.timer);
      countdown?.stopListening();
      countdown = null;
      set({ secondsLeft: null });
    }

    function begin() {
      if (countdown) return;
      const endsAt = Date.now() + SOS_COUNTDOWN_SECONDS * SECOND;
      function count() {
        const secondsLeft = Math.round((endsAt - Date.now()) / SECOND);
        thump();
        if (secondsLeft > 0) set({ secondsLeft });
        else unattended(send());
      }
      // Timers stop in a pocket, and nobody is left looking at Cancel, so it goes then.
      countdown = {
        timer: setInterval(count, SECOND),
        stopListening: onAppHidden(() => unattended(send())),
      };
      tracker.seekFix();
      count();
    }

    async function send() {
      const call = withNewestPlace(
        { id: randomUUID(), at: toIso(Date.now()) },
        tracker.newestFix(),
      );
      set({ call, outcome: null, texting: null, isSeen: false });
      stopCounting();
      await outbox.add('sos', call);
      await unattended(tracker.tick());
      if (canOpenComposerUnasked && isAppActive()) await textContacts();
    }

    async function textContacts() {
      const numbers = (useContacts.of(account).getState().contacts ?? []).map(({ phone }) =>
        dialable(phone),
      );
      if (numbers.length === 0) return;
      const { at, locatedAt = at, ...place } = withNewestPlace(get().call, tracker.newestFix());
      const { displayName } = useProfile.of(account).getState().user;
      const { body, link } = wordSos(
        { ...place, at: Date.parse(at), locatedAt: Date.parse(locatedAt) },
        displayName,
        formatRecent,
      );
      set({
        texting: await composeText(numbers, `SOS: ${body} ${link ?? ''}`.trim()).catch(
          () => 'failed',
        ),
      });
    }

    return {
      secondsLeft: null,
      // The last SOS, what the server said of it, and how its text message ended.
      call: outbox.state.getState().items.findLast(({ kind }) => kind === 'sos')?.payload ?? null,
      outcome: null,
      texting: null,
      isSeen: false,
      isInView: false,
      setInView: (isInView) => set(({ outcome }) => ({ isInView, isSeen: Boolean(outcome) })),
      begin,
      cancel: stopCounting,
      textContacts,
    };
  },

  start: ({ outbox }, store) =>
    outbox.on(
      'sent',
      ({ kind, answer }) =>
        kind === 'sos' && answer.call.id === store.getState().call?.id && store.setState(answer),
    ),
});

export const useUnsentSos = () =>
  useOutbox(useShallow(({ items }) => items.filter(({ kind }) => kind === 'sos')));
