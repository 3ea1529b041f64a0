import { ApiProblem, backoffMs, LIMITS, MINUTE } from '@tracker/shared';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { coalesced } from '../concurrency';
import { unattended } from '../unattended';

const PREFIX = 'outbox:';
// More than a week of ordinary use. Nothing but pings is ever dropped to make room.
const MOST_PINGS = 5000;
const PINGS_DROPPED_WHEN_FULL = 500;

/**
 * Writes that must reach the server, kept on disk and sent in order. An item is
 * `{key, kind, payload}`; one that the server refused also has a `problem`, and is passed over.
 * `on('sent')` hears `{kind, payload, answer}` just before an item leaves the queue.
 */
export async function openOutbox(storage, senders) {
  const state = createStore(() => ({ items: [] }));
  const { on, emit } = mitt();
  const items = () => state.getState().items;
  const isUrgent = ({ kind }) => Boolean(senders[kind].isUrgent);
  const waiting = (inUrgentLane) =>
    items().filter((item) => !item.problem && isUrgent(item) === inUrgentLane);
  state.setState({ items: await storage.readAll(PREFIX) });

  let lastOrder = items().at(-1)?.order ?? 0;
  let [failures, retryAt] = [0, 0];

  /** Settles once the item is on disk. It is sent as soon as it can be. */
  async function add(kind, payload) {
    // Time keeps two browser tabs from taking the same key.
    lastOrder = Math.max(lastOrder + 1, Date.now() * 1000);
    const item = {
      key: PREFIX + String(lastOrder).padStart(17, '0'),
      order: lastOrder,
      kind,
      payload,
    };
    const stored = withRoom(() => storage.write(item.key, item));
    // A full disk must not stop a call for help.
    await (isUrgent(item) ? unattended(stored) : stored);
    state.setState({ items: [...items(), item].sort((a, b) => a.order - b.order) });
    if (kind === 'ping') await remove(pings().slice(0, -MOST_PINGS));
    unattended(tick());
  }

  const pings = () => items().filter(({ kind }) => kind === 'ping');

  /** Runs a write, and if storage is full gives up the oldest pings for it. */
  async function withRoom(write) {
    try {
      await write();
    } catch (error) {
      if (pings().length === 0) throw error;
      await remove(pings().slice(0, PINGS_DROPPED_WHEN_FULL));
      await withRoom(write);
    }
  }

  async function remove(removed) {
    if (removed.length === 0) return;
    const keys = new Set(removed.map(({ key }) => key));
    state.setState({ items: items().filter(({ key }) => !keys.has(key)) });
    await storage.remove([...keys]);
    for (const { kind, payload } of removed) await senders[kind].cleanUp?.(payload);
  }

  async function replace(changed) {
    const byKey = new Map(changed.map((item) => [item.key, item]));
    for (const item of changed) await storage.write(item.key, item);
    state.setState({ items: items().map((item) => byKey.get(item.key) ?? item) });
  }

  // Pings and readings go in batches, but never overtake anything else, such as a pause.
  function nextBatch(queue) {
    const batchOf = ({ kind, payload }) => senders[kind].batchOf?.(payload);
    if (queue.length === 0 || !batchOf(queue[0])) return queue.slice(0, 1);
    const barrier = queue.findIndex((item) => !batchOf(item));
    const run = barrier < 0 ? queue : queue.slice(0, barrier);
    return run
      .filter((item) => batchOf(item) === batchOf(queue[0]))
      .slice(0, LIMITS.batchItems / 2);
  }

  async function send(batch) {
    const { kind, payload } = batch[0];
    try {
      const answer = await senders[kind].send(
        senders[kind].batchOf ? batch.map((item) => item.payload) : payload,
      );
      emit('sent', { kind, payload, answer });
      return answer?.rejected ?? [];
    } catch (error) {
      if (!(error instanceof ApiProblem) || error.isWorthRetrying || error.status === 401)
        throw error;
      return batch.map((_, index) => ({ index, message: error.message }));
    }
  }

  async function drain(inUrgentLane) {
    for (let batch; (batch = nextBatch(waiting(inUrgentLane))).length > 0;) {
      const rejected = await send(batch);
      await replace(rejected.map(({ index, message }) => ({ ...batch[index], problem: message })));
      await remove(batch.filter((_, i) => !rejected.some(({ index }) => index === i)));
    }
  }

  // An urgent item waits neither for an upload that is under way nor for the backoff.
  const flushUrgent = coalesced(() => drain(true));
  const flushRest = coalesced(async () => {
    try {
      await drain(false);
      [failures, retryAt] = [0, 0];
    } catch (error) {
      retryAt = Date.now() + backoffMs(failures++, MINUTE);
      throw error;
    }
  });

  const flush = () => Promise.all([flushUrgent(), flushRest()]);
  const tick = () => (Date.now() >= retryAt ? flush() : flushUrgent());

  return {
    state,
    on,
    add,
    withRoom,
    flush,
    tick,
    discard: remove,
    hasUrgent: () => waiting(true).length > 0,
    async retry(refused) {
      await replace(refused.map(({ problem: _problem, ...item }) => item));
      await flush();
    },
  };
}
