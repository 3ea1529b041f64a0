import { csvEntries } from './csvEntries.js';
import { fileText } from './fileText.js';
import { geoJsonEntries } from './geoJsonEntries.js';
import { isRepairShop, saysWhatPlacesAre } from './osmTags.js';
import { placeKey, readShop } from './readShop.js';

// A GeoJSON text sequence starts each feature with the record separator, a control character.
const JSON_START = /^[\s\p{Cc}]*(\{|\[\s*[{\]])/u;

/**
 * Reads the bytes of a GeoJSON or CSV file of shops. Gives `{shops, skipped, warnings}`, the last
 * two as `{where, reason}`: entries left out, and entries kept with a change. Throws, naming the
 * cause and the fix, if the file cannot be read or holds no shop.
 */
export function parseShopFile(bytes, { encoding } = {}) {
  const text = fileText(bytes, encoding);
  const entries = JSON_START.test(text) ? geoJsonEntries(text) : csvEntries(text);
  const isMapExtract = entries.some(saysWhatPlacesAre);

  const found = [];
  const skipped = [];
  const warnings = [];
  const byIdOrPlace = new Map();
  for (const entry of entries) {
    const { where } = entry;
    const { shop, problem, dropped } =
      isMapExtract && !entry.problem && !isRepairShop(entry.tags)
        ? { problem: 'It is not tagged as a repair shop (shop=car_repair).' }
        : readShop(entry);
    if (problem) {
      skipped.push({ where, reason: problem });
      continue;
    }
    warnings.push(...dropped.map((reason) => ({ where, reason })));

    const place = placeKey(shop);
    const first = byIdOrPlace.get(shop.id) ?? byIdOrPlace.get(place);
    if (first) {
      for (const field of ['phone', 'email', 'address']) first.shop[field] ??= shop[field];
      warnings.push({ where, reason: `It repeats ${first.where}, so the two were merged.` });
    } else {
      found.push(shop);
    }
    const kept = first ?? { where, shop };
    byIdOrPlace.set(shop.id, kept).set(place, kept);
  }

  if (found.length === 0) throw new Error(noShopMessage(skipped));
  return { shops: found, skipped, warnings };
}

const noShopMessage = (skipped) =>
  [
    'The file holds no usable shop. Each needs a name, and a latitude and longitude in degrees.',
    ...skipped.slice(0, 5).map(({ where, reason }) => `${where}: ${reason}`),
  ].join('\n');
