import * as z from 'zod';
import { ALERT_SWITCHES } from '../rules/alerts.js';
import { LIMITS } from '../rules/limits.js';
import { blankOr, email, id, lenient, phone, requiredText, timeZone } from './fields.js';

export const codeRequestSchema = z.object({ email });

export const codeCheckSchema = z.object({
  email,
  code: z
    .string('Enter the six digits.')
    .overwrite((value) => value.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'The code has six digits.'),
  deviceName: lenient(requiredText('A name', 60)),
});

export const nameSchema = z.object({ displayName: requiredText('Your name', 60) });

export const profileSchema = nameSchema.extend({ phone: blankOr(phone) });

export const accountChangeSchema = profileSchema
  .extend({
    units: z.enum(['mi', 'km'], 'Units are mi or km.'),
    timeZone,
    locationAccess: z.enum(['always', 'whileUsing', 'approximate', 'off']),
  })
  .partial();

export const notificationsSchema = z.partialRecord(z.enum(ALERT_SWITCHES), z.boolean());

const alertIds = z.array(id).max(LIMITS.batchItems);

export const alertIdsSchema = z.object({ ids: alertIds });
export const alertReceiptSchema = alertIdsSchema.extend({ mutedIds: alertIds.optional() });

const HOME_NETWORK = /^(localhost|\[|[\d.]+(:|\/|$)|[^/]+\.(local|lan)(:|\/|$))/i;

/** An address as typed. With no scheme it is HTTPS, unless it is plainly on a home network. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1, "Enter your family's server address.")
  .overwrite((value) => {
    const scheme = HOME_NETWORK.test(value) ? 'http' : 'https';
    return value.includes('://') ? value : `${scheme}://${value}`;
  })
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address like https://family.example.com.' }))
  .transform((value) => {
    const { origin, pathname } = new URL(value);
    return origin + pathname.replace(/\/+$/, '');
  });
