import { firstOf } from './tags.js';

const KIND_KEYS = ['shop', 'amenity', 'craft'];
const REPAIR_KINDS = /(^|;) ?(car_repair|tyres) ?(;|$)/i;
// How a dealer or a filling station says that it also repairs cars.
const REPAIR_SERVICES = ['carrepair', 'servicevehiclecarrepair', 'servicevehiclerepairs'];

export const isRepairShop = (tags) =>
  KIND_KEYS.some((key) => REPAIR_KINDS.test(tags.get(key) ?? '')) ||
  REPAIR_SERVICES.some((key) => tags.get(key) === 'yes') ||
  (tags.get('shop') === 'car' && /\brepair\b/.test(tags.get('service') ?? ''));

/** True of an entry from a map extract. An operator's own list has no such tags, and is all shops. */
export const saysWhatPlacesAre = ({ tags, osmId }) =>
  Boolean(tags) &&
  (/\bcar_repair\b/.test(firstOf(tags, KIND_KEYS) ?? '') ||
    (Boolean(osmId) && [...KIND_KEYS, 'highway', 'disusedshop'].some((key) => tags.has(key))));

const TYPES = { n: 'node', w: 'way', r: 'relation' };

/**
 * The entry's OpenStreetMap id as "node/123", however the exporter wrote it, or null.
 * `assumedType` is for a bare number.
 */
export function readOsmId(tags, assumedType = 'unknown') {
  for (const key of ['@id', 'fullid', 'id']) {
    const [, type, number] =
      /^(node\/|way\/|relation\/|[nwra])(\d{1,15})$/.exec(tags.get(key) ?? '') ?? [];
    // Osmium numbers an area as twice its way's id, or twice its relation's plus one.
    if (type === 'a') return `${number % 2 ? 'relation' : 'way'}/${Math.floor(number / 2)}`;
    if (type) return `${TYPES[type[0]]}/${number}`;
  }
  const number = firstOf(tags, ['osmwayid', '@id', 'osmid']) ?? '';
  if (!/^\d{1,15}$/.test(number)) return null;
  if (tags.has('osmwayid')) return `way/${number}`;
  return `${TYPES[firstOf(tags, ['@type', 'osmtype'])?.[0].toLowerCase()] ?? assumedType}/${number}`;
}
