import * as z from 'zod';
import { email, id, instant, lenient, place, requiredText } from './fields.js';

const PHONE_HINT = 'Enter a phone number, like +1 212 555 0100.';

/** Only what a phone dials. Numbers copied from a contact carry invisible marks and odd dashes. */
export const dialable = (phone) => phone.replace(/[^\d+]/g, '');

const contact = z.object({
  name: requiredText('A name', 60),
  phone: z
    .string(PHONE_HINT)
    .overwrite((value) =>
      value
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .max(30, PHONE_HINT)
    .refine(
      (value) => /^[\d+ ()./\p{Pd}]+$/u.test(value) && /^\+?\d{3,15}$/.test(dialable(value)),
      PHONE_HINT,
    ),
  email: z
    .string()
    .trim()
    .transform((value) => value || null)
    .pipe(email.nullable())
    .nullish(),
});

export const newContactSchema = contact.extend({ id: id.optional() });
export const contactChangeSchema = contact.partial();

// A call for help goes out whatever is wrong with the rest of it.
export const sosSchema = z.object({
  id: id.optional(),
  lat: lenient(place.lat),
  lng: lenient(place.lng),
  accuracy: lenient(z.number().min(0).max(1_000_000)),
  at: lenient(instant),
  locatedAt: lenient(instant),
});
