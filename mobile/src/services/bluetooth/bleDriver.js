import { GATT } from '@tracker/shared';
import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import { isAppActive } from '../platform/appState';

// The default of 23 would cut every record. iOS negotiates by itself.
const LARGEST_MTU = 517;
const ANDROID_12 = 31;

const READINESS = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

let hasBeenOnScreen = false;
let instance = null;
// Made on first use, because making it is what shows the iOS prompt. With both options set,
// iOS relaunches the app when a device connects, and the links then reconnect as at any start.
const manager = () =>
  (instance ??= new BleManager({
    restoreStateIdentifier: 'vehicle-devices',
    restoreStateFunction: () => {},
  }));

async function hasAndroidPermissions(shouldAsk) {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for fine location that does not name coarse too.
  const needed = [
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
    ...(Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : []),
  ];
  if (shouldAsk) await PermissionsAndroid.requestMultiple(needed);
  return (
    await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))
  ).every(Boolean);
}

// The state is Unknown until the radio has woken.
const settledState = () =>
  new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      if (!READINESS[state]) return;
      resolve(READINESS[state]);
      subscription.remove();
    }, true);
  });

// The radio runs one scan at a time, so all who are looking share it.
const scanners = new Set();

function reportToScanners(error, device) {
  for (const { onFound, fail } of [...scanners]) {
    if (error) fail(error);
    else onFound({ address: device.id, name: device.localName ?? device.name ?? 'Vehicle device' });
  }
}

/** See docs/device.md for the driver interface, and for the service that this one speaks. */
export const bleDriver = {
  async prepare({ shouldAsk }) {
    // Android destroys a runtime that it started for a task alone, and would leave its link open.
    if (Platform.OS === 'android' && !(hasBeenOnScreen ||= isAppActive())) return 'asleep';
    if (Platform.OS === 'android' && !(await hasAndroidPermissions(shouldAsk))) return 'denied';
    return settledState();
  },

  async scan(onFound, signal) {
    if (signal.aborted) return;
    const scanner = { onFound };
    try {
      await new Promise((resolve, reject) => {
        scanners.add(Object.assign(scanner, { fail: reject }));
        signal.addEventListener('abort', resolve);
        // Starting again makes devices that were already reported show to the newcomer.
        manager()
          .stopDeviceScan()
          .then(() => manager().startDeviceScan([GATT.service], null, reportToScanners))
          .catch(reject);
      });
    } finally {
      scanners.delete(scanner);
      if (scanners.size === 0) await manager().stopDeviceScan();
    }
  },

  async connect(address, { onBytes, signal, waitsForRange }) {
    const subscriptions = [];
    let isOver = false;
    let resolveClosed;
    const closed = new Promise((resolve) => (resolveClosed = resolve));
    function markClosed() {
      isOver = true;
      resolveClosed();
    }
    // Cancelling goes by address, so once this link is over it would hit the next one. It fails if
    // the link is down already, which is what was wanted.
    const hangUp = () =>
      isOver || manager().cancelDeviceConnection(address).then(markClosed, markClosed);
    signal.addEventListener('abort', hangUp);
    closed.then(() => {
      signal.removeEventListener('abort', hangUp);
      subscriptions.forEach((subscription) => subscription.remove());
    });

    try {
      const device = await manager().connectToDevice(address, {
        requestMTU: LARGEST_MTU,
        autoConnect: waitsForRange,
      });
      subscriptions.push(device.onDisconnected(markClosed));
      await device.discoverAllServicesAndCharacteristics();
      const readText = async (uuid) =>
        new TextDecoder().decode(
          toByteArray((await device.readCharacteristicForService(GATT.service, uuid)).value ?? ''),
        );
      const identity = {
        hardwareId: (await readText(GATT.hardwareId)).trim(),
        firmware: (await readText(GATT.firmware)).trim(),
      };
      subscriptions.push(
        device.monitorCharacteristicForService(
          GATT.service,
          GATT.records,
          (error, characteristic) =>
            error ? hangUp() : onBytes(toByteArray(characteristic.value ?? '')),
        ),
      );
      const send = (command) =>
        device.writeCharacteristicWithResponseForService(
          GATT.service,
          GATT.commands,
          fromByteArray(Uint8Array.of(command)),
        );
      return { ...identity, send, closed };
    } catch (error) {
      await hangUp();
      throw error;
    }
  },
};
