import { DEVICE_COMMANDS, GATT } from '@tracker/shared';
import { Platform } from 'react-native';
import { phone } from './phone';

export const State = Object.fromEntries(
  ['Unknown', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'].map((name) => [name, name]),
);

const HEADER_BYTES = 3;
const radio = () => phone().bluetooth;
const base64 = (bytes) => Buffer.from(bytes).toString('base64');

/** A device in range, with firmware that follows docs/device.md, except that it cuts what does not fit. */
export function plugInDevice(hardwareId) {
  const device = {
    hardwareId,
    address: `address-of-${hardwareId}-${Math.random()}`,
    stored: [],
    link: null,
    isInRange: true,
    waiting: null,
  };
  device.notify = (bytes) =>
    device.link.onValue(null, {
      value: base64(Buffer.from(bytes).subarray(0, device.link.mtu - HEADER_BYTES)),
    });
  device.send = (record) =>
    device.link?.isLive ? device.notify(JSON.stringify(record)) : device.stored.push(record);
  device.drop = () => {
    const { link } = device;
    device.link = null;
    link?.onDisconnected?.();
  };
  device.setInRange = (isInRange) => {
    device.isInRange = isInRange;
    if (isInRange) device.waiting?.resolve();
    else device.drop();
  };
  radio().devices.push(device);
  return device;
}

function obey(device, command) {
  if (command === DEVICE_COMMANDS.scan) device.send({ ...device.scanRecord, scan: true });
  if (command === DEVICE_COMMANDS.forgetStored) device.stored = [];
  if (command !== DEVICE_COMMANDS.sendStored) return;
  device.link.isLive = true;
  [...device.stored, { v: 1, end: true }].forEach(device.send);
}

const deviceAt = (address) => radio().devices.find((device) => device.address === address);
const subscription = { remove: () => {} };

export class BleManager {
  constructor(options) {
    Object.assign(radio(), { managers: radio().managers + 1, options });
  }

  onStateChange(listener) {
    setImmediate(() => [State.Unknown, radio().state].forEach((state) => listener(state)));
    return subscription;
  }

  async startDeviceScan([service], options, listener) {
    const advertising = radio().devices.filter(
      ({ isInRange, link }) => service === GATT.service && isInRange && !link,
    );
    advertising.forEach(({ address, hardwareId }) =>
      listener(null, { id: address, localName: `Car ${hardwareId.slice(-6)}` }),
    );
  }

  async stopDeviceScan() {}

  async cancelDeviceConnection(address) {
    const device = deviceAt(address);
    if (!device.link && !device.waiting) throw new Error('Device is not connected');
    device.waiting?.reject(new Error('Operation was cancelled'));
    device.drop();
  }

  async connectToDevice(address, { requestMTU = 23 }) {
    const device = deviceAt(address);
    if (!device.isInRange)
      await new Promise((resolve, reject) => (device.waiting = { resolve, reject })).finally(
        () => (device.waiting = null),
      );
    const link = (device.link = { mtu: Platform.OS === 'ios' ? 185 : requestMTU });
    const values = { [GATT.hardwareId]: device.hardwareId, [GATT.firmware]: '2.1' };
    return {
      onDisconnected: (listener) =>
        Object.assign(link, { onDisconnected: listener }) && subscription,
      discoverAllServicesAndCharacteristics: async () => {},
      readCharacteristicForService: async (service, uuid) => ({ value: base64(values[uuid]) }),
      monitorCharacteristicForService: (service, uuid, listener) => {
        link.onValue = listener;
        // Removing only cancels the native call, whose failure still reaches the listener.
        return { remove: () => setImmediate(() => listener(new Error('Operation was cancelled'))) };
      },
      writeCharacteristicWithResponseForService: async (service, uuid, value) =>
        obey(device, Buffer.from(value, 'base64')[0]),
    };
  }
}
