import { jest } from '@jest/globals';
import { HEARTBEAT_MS, keepSocketOpen } from '../src/index.js';

let sockets, statuses, kept;

beforeEach(() => {
  jest.useFakeTimers();
  [sockets, statuses] = [[], []];
  const connect = () =>
    sockets[sockets.push({ readyState: 0, send: jest.fn(), close: jest.fn() }) - 1];
  kept = keepSocketOpen({
    connect,
    onFrame: () => {},
    onStatus: (isOpen) => statuses.push(isOpen),
  });
});
afterEach(() => jest.useRealTimers());

function accept() {
  sockets.at(-1).readyState = 1;
  sockets.at(-1).onopen();
}

test('it answers each heartbeat as it comes, and reconnects when the server falls silent', () => {
  accept();
  for (let i = 0; i < 2; i++) sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  expect(sockets[0].send.mock.calls).toEqual(Array(2).fill(['{"type":"heartbeat"}']));
  jest.advanceTimersByTime(3 * HEARTBEAT_MS + 1000);
  expect([sockets.length, statuses]).toEqual([2, [true, false]]);
});

test('with no timers, ticks notice the silence and keep to the backoff', () => {
  accept();
  const tickAfter = (ms) => {
    jest.setSystemTime(Date.now() + ms);
    kept.tick();
    return sockets.length;
  };
  expect([3 * HEARTBEAT_MS, 100, 1000].map(tickAfter)).toEqual([1, 1, 2]);
});

test('it backs off while refused, unless woken, and stops when closed', () => {
  for (let i = 0; i < 6; i++) {
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
  }
  sockets.at(-1).onclose();
  jest.advanceTimersByTime(14_000);
  expect(sockets).toHaveLength(7);
  kept.wake();
  expect(sockets).toHaveLength(8);
  kept.close();
  expect(jest.getTimerCount()).toBe(0);
});
