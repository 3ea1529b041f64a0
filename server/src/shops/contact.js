import { fields } from '@tracker/shared';
import * as z from 'zod';
import { firstOf, KEYS, quoted } from './tags.js';

// Each reader gives `{value}`, `{problem}`, or neither where the entry has nothing.

const SCIENTIFIC = /^\d([.,]\d+)?E\+?\d+$/i;
const DIALABLE = /^(?=[+(\d])\(?\+?[\d ()./-]+$/;
// An extension would be dialled as part of the number. A data tool adds ".0" to what it took for one.
const NOT_DIALLED = /^tel: ?|,? ?(x|ext\.?) ?\d{1,6}$|\.00?$/gi;

const firstListed = (list) => list.split(/;|, /)[0].trim();

export function readPhone(tags) {
  const given = firstOf(tags, KEYS.phone);
  if (!given) return {};
  const phone = firstListed(given)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(NOT_DIALLED, '');
  if (SCIENTIFIC.test(phone))
    return {
      problem: `A spreadsheet rounded the phone to ${quoted(phone)}. Format the column as text and type it again.`,
    };
  const digits = phone.replace(/\D/g, '').length;
  return phone.length <= 30 && DIALABLE.test(phone) && digits >= 7 && digits <= 15
    ? { value: phone }
    : { problem: `${quoted(given)} is not a phone number.` };
}

const emailSchema = fields.text('The e-mail', 254).toLowerCase().pipe(z.email());

export function readEmail(tags) {
  const given = firstOf(tags, KEYS.email);
  if (!given) return {};
  const { data } = emailSchema.safeParse(firstListed(given).replace(/^mailto:/i, ''));
  return data ? { value: data } : { problem: `${quoted(given)} is not an e-mail address.` };
}

const addressSchema = fields.text('The address', 200);
const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

export function readAddress(tags) {
  const part = (field) => firstOf(tags, KEYS[field]);
  const [street, city] = [part('street'), part('city')];
  // A postcode or a house number alone leads nobody to the door.
  if (!part('fullAddress') && !street && !city) return {};
  const isStreetWhole = city && street?.includes(`, ${city}`);
  const { data, error } = addressSchema.safeParse(
    part('fullAddress') ??
      (isStreetWhole
        ? street
        : joined(
            ', ',
            street && joined(' ', part('houseNumber'), street),
            part('unit'),
            city,
            joined(' ', part('state'), part('postcode')),
          )),
  );
  return error ? { problem: error.issues[0].message } : { value: data };
}
