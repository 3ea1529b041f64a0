import { answerIdOf, SECOND } from '@tracker/shared';
import { randomUUID } from 'expo-crypto';
import { writeWatch } from '../services/concurrency';
import { accountStore } from './accountStore';

const QUESTIONS_KEPT = 30;
const ANSWER_TIMEOUT = 20 * SECOND;

export const useChat = accountStore('chat', {
  cached: ({ histories }) => ({ histories }),

  create({ api, connection }, set, get) {
    const writes = writeWatch();
    let timer;
    const keep = (vehicleId, messages) =>
      set(({ histories }) => ({
        histories: { ...histories, [vehicleId]: messages.slice(-2 * QUESTIONS_KEPT) },
      }));
    const isAwaited = (id) => get().pending?.id === id;
    const amend = (changes) => set(({ pending }) => ({ pending: { ...pending, ...changes } }));

    function fail(error) {
      clearTimeout(timer);
      if (get().pending && !get().pending.error) amend({ error });
    }

    function send({ id, vehicleId, text }) {
      set({ pending: { id, vehicleId, text, answer: '', error: null } });
      clearTimeout(timer);
      timer = setTimeout(() => fail('No answer came.'), ANSWER_TIMEOUT);
      if (!connection.send('chat.send', { id, vehicleId, text }))
        fail('There is no connection to the server.');
    }

    return {
      // For each vehicle, its messages, oldest first. `pending` is the question being answered.
      histories: {},
      pending: null,

      async load(vehicleId) {
        const { items } = await writes.fetchAfter(() =>
          api.chat.history(vehicleId, { limit: QUESTIONS_KEPT }),
        );
        keep(vehicleId, items.reverse());
        // Its answer was stored, though it never got here.
        if (items.some(({ id }) => isAwaited(id))) set({ pending: null });
      },
      ask: (vehicleId, text) => send({ id: randomUUID(), vehicleId, text }),
      retry: () => send(get().pending),

      listeners: {
        close: () => fail('The connection was lost.'),
        'chat.error': ({ id, text }) => isAwaited(id) && fail(text),
        'chat.delta': ({ id, text }) =>
          isAwaited(id) && amend({ answer: get().pending.answer + text }),
        'chat.done'({ id, text: answer }) {
          if (!isAwaited(id)) return;
          const { vehicleId, text } = get().pending;
          clearTimeout(timer);
          writes.note();
          keep(vehicleId, [
            ...(get().histories[vehicleId] ?? []),
            { id, role: 'user', text },
            { id: answerIdOf(id), role: 'assistant', text: answer },
          ]);
          set({ pending: null });
        },
      },
    };
  },

  start({ connection }, store) {
    for (const [type, listener] of Object.entries(store.getState().listeners))
      connection.on(type, listener);
  },
});
