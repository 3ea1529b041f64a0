import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage under a prefix, holding JSON. Android cannot read a row past 2 MB, so keep them small. */
function jsonStorage(prefix) {
  let isClosed = false;
  const keysUnder = async (start) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start)).sort();

  return {
    read: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
    async write(key, value) {
      if (!isClosed) await AsyncStorage.setItem(prefix + key, JSON.stringify(value));
    },
    remove: (keys) =>
      keys.length > 0
        ? AsyncStorage.multiRemove(keys.map((key) => prefix + key))
        : Promise.resolve(),

    /** Every value whose key starts so, in the order of the keys. */
    async readAll(start) {
      const keys = await keysUnder(start);
      const values = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
      return keys.map((key) => JSON.parse(values.get(key))).filter((value) => value !== null);
    },
    async removeAll(start) {
      const keys = await keysUnder(start);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },

    /** Drops later writes, so that work still in flight cannot bring back what was wiped. */
    close: () => (isClosed = true),
  };
}

/** What belongs to the phone, whoever is signed in. */
export const phoneStorage = jsonStorage('phone:');

export const accountStorage = (serverUrl, userId) => jsonStorage(`account:${userId}@${serverUrl}|`);
