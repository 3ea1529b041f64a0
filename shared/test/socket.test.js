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

test('it sends heartbeats, and reconnects when the server falls silent', () => {
  accept();
  jest.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect(sockets[0].send.mock.calls).toEqual(Array(2).fill(['{"type":"heartbeat"}']));
  jest.advanceTimersByTime(HEARTBEAT_MS + 1000);
  expect([sockets.length, statuses]).toEqual([2, [true, false]]);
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
