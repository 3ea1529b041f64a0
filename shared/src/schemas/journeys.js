import * as z from 'zod';
import { day, id, instant, timeZone } from './fields.js';

export const newJourneySchema = z.object({ id: id.optional(), zoneId: id, expectBy: instant });
export const journeyChangeSchema = z.object({ expectBy: instant });

const expectedArrival = z.object({
  userId: id,
  zoneId: id,
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time like 08:15.'),
  weekdays: z
    .array(z.int().min(1).max(7), 'Weekdays are 1 (Monday) to 7.')
    .min(1, 'Pick at least one day.')
    .max(7),
  timeZone,
  skip: z
    .object({ from: day, to: day })
    .refine(({ from, to }) => from <= to, 'The last day to skip is before the first.')
    .nullish(),
});

export const newExpectedArrivalSchema = expectedArrival.extend({ id: id.optional() });
export const expectedArrivalChangeSchema = expectedArrival.partial();
