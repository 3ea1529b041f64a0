import { createHash } from 'node:crypto';
import { fields } from '@tracker/shared';
import * as z from 'zod';
import { readAddress, readEmail, readPhone } from './contact.js';
import { firstOf, KEYS } from './tags.js';

const essentials = z
  .object({ name: fields.requiredText('The name', 120), ...fields.place })
  .refine(...fields.refuseNullIsland);

const CONTACT_READERS = { phone: readPhone, email: readEmail, address: readAddress };

/** Gives `{shop, dropped}`, with why each bad contact detail was left out, or `{problem}`. */
export function readShop({ tags, osmId, place, problem }) {
  if (problem) return { problem };
  const name = firstOf(tags, KEYS.name);
  if (!name) return { problem: 'It has no name.' };
  if (!place) return { problem: 'It has no position.' };
  const { error } = essentials.safeParse({ name, ...place });
  if (error) return { problem: error.issues[0].message };

  const [lat, lng] = [place.lat, place.lng].map((degrees) => Number(degrees.toFixed(7)));
  const shop = { id: idFor(osmId ?? placeKey({ name, lat, lng })), name, lat, lng };
  const dropped = [];
  for (const [field, read] of Object.entries(CONTACT_READERS)) {
    const detail = read(tags);
    shop[field] = detail.value ?? null;
    if (detail.problem) dropped.push(`${detail.problem} The shop was kept without it.`);
  }
  return { shop, dropped };
}

// Stored ids come from these two. Change either, and the next import doubles every shop.

/** The name, and the position to about 10 m. */
export const placeKey = ({ name, lat, lng }) =>
  `${name.toLowerCase()}@${Math.round(lat * 1e4)},${Math.round(lng * 1e4)}`;

/** A version 8 UUID. */
const idFor = (key) =>
  createHash('sha256')
    .update(key)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
