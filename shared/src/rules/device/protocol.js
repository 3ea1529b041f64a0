// Our Bluetooth LE service. docs/device.md is its specification.
const uuid = (part) => `7c1e${part}-5b3a-4f0d-9a62-d84e1f6b20c7`;

export const GATT = {
  service: uuid('0001'),
  records: uuid('0002'),
  commands: uuid('0003'),
  hardwareId: uuid('0004'),
  firmware: uuid('0005'),
};

export const DEVICE_COMMANDS = {
  sendStored: 1,
  forgetStored: 2,
  scan: 3,
};

/** A device's advertised name ends in the last six characters of its hardware id. */
export const isAdvertisedNameOf = (hardwareId, name) => name.endsWith(hardwareId.slice(-6));
