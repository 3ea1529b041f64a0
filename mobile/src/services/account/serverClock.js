import { offsetAfterAnswer } from '@tracker/shared';
import { createStore } from 'zustand/vanilla';
import { unattended } from '../unattended';

/**
 * The time by the server's clock. Whatever a group sees is dated by it, so a phone whose own clock
 * is wrong still gives true ages. `offset` is how far the server is ahead, and outlasts a restart.
 */
export async function openServerClock(storage) {
  const stored = await storage.read('clock');
  const state = createStore(() => ({ offset: stored?.offset ?? 0 }));
  const offset = () => state.getState().offset;

  function hear(serverAt, askedAt) {
    const next = offsetAfterAnswer(offset(), { serverAt, askedAt, answeredAt: Date.now() });
    if (next === offset()) return;
    state.setState({ offset: next });
    unattended(storage.write('clock', { offset: next }));
  }

  return { state, offset, hear, now: () => Date.now() + offset() };
}
