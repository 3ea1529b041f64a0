import { setTimeout as sleep } from 'node:timers/promises';

// Keeps even the fastest playback within the server's rate limit.
const SHORTEST_STEP_MS = 50;

/**
 * Yields `{due, progress}` as the items' times come round, at `speed` times real time. Each item's
 * `at` is moved so that the spacing stays true and the last one falls on the end of the playback.
 */
export async function* playback(items, { speed = 1, signal }) {
  const startedAt = Date.now();
  const span = items.at(-1).at - items[0].at;
  const shift = Math.floor(startedAt + span / speed - items.at(-1).at);
  const dueAt = (item) => startedAt + (item.at - items[0].at) / speed;

  for (let next = 0; next < items.length;) {
    await sleep(Math.max(SHORTEST_STEP_MS, dueAt(items[next]) - Date.now()), null, { signal });
    const due = [];
    while (next < items.length && dueAt(items[next]) <= Date.now()) {
      due.push({ ...items[next], at: items[next++].at + shift });
    }
    yield { due, progress: next / items.length };
  }
}
