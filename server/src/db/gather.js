import { setImmediate as yieldTurn } from 'node:timers/promises';

const MOST_TURNS = 30;

/** Waits while `count()` is still growing, since work done for many at once costs little more than for one. */
export async function gather(count) {
  for (let turn = 0, before; turn < MOST_TURNS && before !== count(); turn++) {
    before = count();
    await yieldTurn();
  }
}
