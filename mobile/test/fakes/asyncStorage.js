import { nativeCalls, phone } from './phone';

const LARGEST_READABLE_ROW = 2 * 1024 * 1024;

function read(key) {
  const value = phone().disk.get(key) ?? null;
  if (value?.length > LARGEST_READABLE_ROW) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default nativeCalls({
  getItem: read,
  multiGet: (keys) => keys.map((key) => [key, read(key)]),
  getAllKeys: () => [...phone().disk.keys()],
  multiRemove: (keys) => keys.forEach((key) => phone().disk.delete(key)),
  setItem(key, value) {
    const { disk, diskLimit } = phone();
    let used = key.length + value.length;
    for (const [other, stored] of disk) if (other !== key) used += other.length + stored.length;
    if (used > diskLimit) throw new Error('database or disk is full');
    disk.set(key, value);
  },
});
