import { isAdvertisedNameOf } from '@tracker/shared';

const IDENTIFY_TIMEOUT_MS = 20_000;

/**
 * Finds devices by their hardware id. An address differs from phone to phone, so each phone keeps
 * its own, and one that has never met a shared car's device looks for its advertised name.
 */
export async function createFinder(storage, driver) {
  const known = (await storage.read('deviceAddresses')) ?? {};

  async function remember({ address, name }, { hardwareId, firmware }) {
    known[hardwareId] = { address, name, firmware };
    await storage.write('deviceAddresses', known);
  }

  async function discover(hardwareId, signal) {
    const search = new AbortController();
    signal.addEventListener('abort', () => search.abort());
    let match = null;
    await driver.scan((found) => {
      if (!isAdvertisedNameOf(hardwareId, found.name)) return;
      match = found;
      search.abort();
    }, search.signal);
    if (!match) throw new Error('The search was called off');
    return match;
  }

  return {
    known: (hardwareId) => known[hardwareId],

    async connectTo(hardwareId, { signal, onBytes }) {
      const device = known[hardwareId] ?? (await discover(hardwareId, signal));
      const link = await driver.connect(device.address, { signal, onBytes, waitsForRange: true });
      if (link.hardwareId !== hardwareId) {
        delete known[hardwareId];
        throw new Error('Another device answered');
      }
      await remember(device, link);
      return link;
    },

    async identify(device) {
      // Connecting again would break the link that a paired device may have now.
      const [id, met] =
        Object.entries(known).find(([, { address }]) => address === device.address) ?? [];
      if (met) return { id, firmware: met.firmware };

      const visit = new AbortController();
      const timer = setTimeout(() => visit.abort(), IDENTIFY_TIMEOUT_MS);
      const link = await driver
        .connect(device.address, { signal: visit.signal, onBytes: () => {}, waitsForRange: false })
        .catch(() =>
          Promise.reject(
            new Error('Could not connect to that device. Move closer to the car and try again.'),
          ),
        )
        .finally(() => clearTimeout(timer));
      visit.abort();
      await link.closed;
      await remember(device, link);
      return { id: link.hardwareId, firmware: link.firmware };
    },
  };
}
