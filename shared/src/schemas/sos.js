import * as z from 'zod';
import { isRealPlace } from '../rules/geo.js';
import { blankOr, email, id, instant, lenient, phone, place, requiredText } from './fields.js';

const contact = z.object({
  name: requiredText('A name', 60),
  phone,
  email: blankOr(email),
});

export const newContactSchema = contact.extend({ id: id.optional() });
export const contactChangeSchema = contact.partial();

const position = {
  ...place,
  accuracy: lenient(z.number().min(0).max(1_000_000)),
  locatedAt: lenient(instant),
};

// A call for help goes out whatever is wrong with the rest of it.
export const sosSchema = z.object({
  ...position,
  id: id.optional(),
  lat: lenient(place.lat),
  lng: lenient(place.lng),
  at: lenient(instant),
  latest: lenient(z.object(position)),
});

export const sosChangeSchema = z
  .object({ ...position, at: lenient(instant), extend: z.boolean() })
  .partial()
  .refine((change) => isRealPlace(change) || (change.extend && change.lat == null), {
    message: 'Give a real position, or ask to extend.',
    path: ['lat'],
  });

export const sosEndSchema = z.object({ at: lenient(instant) }).nullish();
