import { backoffMs, MINUTE, SECOND } from '@tracker/shared';
import { createStore } from 'zustand/vanilla';
import { isAppActive } from '../platform/appState';
import { unattended } from '../unattended';
import { createConversation } from './conversation';
import { createFinder } from './finder';

// A device talks to one phone. If a shared car runs and this phone goes nowhere, it is someone else's turn.
const STAYED_BEHIND_AFTER = 45 * SECOND;
const STAY_AWAY_FOR = MINUTE;
const RETRIES_IN_BACKGROUND = 3;

/**
 * Keeps a link to each paired car's device whenever it is in range. A car is
 * `{id, deviceId, vin, isShared}`. The store has the radio's `readiness`, and for each car
 * `links[id]`: `{isConnected, otherVin}`.
 */
export async function openDeviceLinks(account, driver) {
  const { storage, tracker } = account;
  const finder = await createFinder(storage, driver);
  const state = createStore(() => ({ readiness: null, links: {} }));
  const entries = new Map();
  let isClosed = false;

  function showLink(id, changes) {
    const { links } = state.getState();
    if (Object.entries(changes).some(([name, value]) => links[id]?.[name] !== value)) {
      state.setState({ links: { ...links, [id]: { ...links[id], ...changes } } });
    }
  }

  async function prepare(shouldAsk) {
    const readiness = await driver.prepare({ shouldAsk });
    state.setState({ readiness });
    return readiness;
  }

  async function holdLink(entry, signal) {
    const { id, deviceId } = entry.car;
    const conversation = createConversation(account, {
      getCar: () => entry.car,
      onVin: (otherVin) => showLink(id, { otherVin }),
    });
    const link = await finder.connectTo(deviceId, { signal, onBytes: conversation.takeBytes });
    try {
      await conversation.begin(link);
      Object.assign(entry, { conversation, connectedAt: Date.now() });
      showLink(id, { isConnected: true });
      await link.closed;
    } finally {
      entry.conversation = null;
      showLink(id, { isConnected: false });
      await unattended(conversation.end());
      await unattended(tracker.hearLinkLost(id));
    }
  }

  async function attend(entry) {
    if (
      isClosed ||
      entry.attempt ||
      Date.now() < entry.retryAt ||
      entries.get(entry.car.id) !== entry
    )
      return;
    const attempt = (entry.attempt = new AbortController());
    // Out of range, switched off and refused all come to the same: try again later.
    const wasLinked = await holdLink(entry, attempt.signal).then(
      () => true,
      () => false,
    );
    attempt.abort();
    entry.attempt = null;
    const hasLasted = wasLinked && Date.now() - entry.connectedAt > 10 * SECOND;
    entry.failures = hasLasted ? 0 : entry.failures + 1;
    // A suspended app gets no timer, so there the next attempt is left pending with the system now.
    if (entry.failures > (isAppActive() ? 0 : RETRIES_IN_BACKGROUND)) {
      entry.retryAt = Math.max(entry.retryAt, Date.now() + backoffMs(entry.failures, MINUTE));
    }
    await attend(entry);
  }

  function letGoIfLeftBehind(entry) {
    const { trip } = tracker.state.getState();
    const isRunningWithoutUs =
      entry.car.isShared &&
      trip?.vehicleId === entry.car.id &&
      trip.isEngineOn &&
      trip.travelledAt == null;
    if (
      !isRunningWithoutUs ||
      Date.now() - Math.max(trip.startAt, entry.connectedAt) < STAYED_BEHIND_AFTER
    )
      return;
    entry.retryAt = Date.now() + STAY_AWAY_FOR;
    entry.attempt?.abort();
  }

  async function tick() {
    if (entries.size === 0 || (await prepare(false)) !== 'ready') return;
    for (const entry of entries.values()) {
      letGoIfLeftBehind(entry);
      entry.conversation?.tick();
      unattended(attend(entry));
    }
  }

  function setCars(cars) {
    for (const [id, entry] of entries) {
      if (cars.some((car) => car.id === id && car.deviceId === entry.car.deviceId)) continue;
      entries.delete(id);
      entry.attempt?.abort();
      showLink(id, { otherVin: null });
    }
    for (const car of cars)
      entries.set(
        car.id,
        Object.assign(entries.get(car.id) ?? { failures: 0, retryAt: 0 }, { car }),
      );
    unattended(tick());
  }

  function wake() {
    for (const entry of entries.values()) entry.retryAt = 0;
    return tick();
  }

  setCars((await storage.read('devices')) ?? []);

  return {
    state,
    tick,
    wake,
    configure(cars) {
      setCars(cars);
      return storage.write('devices', cars);
    },
    /** Asks for Bluetooth. Gives `ready`, `denied`, `off` or `unsupported`. */
    async askForAccess() {
      const readiness = await prepare(true);
      await wake();
      return readiness;
    },
    /** Reports devices in range until aborted. A connected one does not advertise, so those are added. */
    search(onFound, signal) {
      for (const { car, conversation } of entries.values())
        if (conversation) onFound(finder.known(car.deviceId));
      return driver.scan(onFound, signal);
    },
    /** The `{id, firmware}` to pair, of a device that `search` found. */
    identify: finder.identify,
    pairingOf: (vehicleId) => finder.identify(finder.known(entries.get(vehicleId).car.deviceId)),
    async scan(vehicleId) {
      const conversation = entries.get(vehicleId)?.conversation;
      if (!conversation)
        throw new Error(
          "This phone is not connected to the car's device. Go near the car and try again.",
        );
      return conversation.scan();
    },
    close() {
      isClosed = true;
      for (const { attempt } of entries.values()) attempt?.abort();
    },
  };
}
