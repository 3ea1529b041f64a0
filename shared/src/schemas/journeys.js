import * as z from 'zod';
import { isRealPlace } from '../rules/geo.js';
import { LIMITS } from '../rules/limits.js';
import {
  day,
  id,
  instant,
  memberIds,
  NULL_ISLAND_HINT,
  optionalText,
  place,
  timeOfDay,
  timeZone,
} from './fields.js';

export const newJourneySchema = z
  .object({
    id: id.optional(),
    zoneId: id.nullish(),
    groupId: id.optional(),
    lat: place.lat.optional(),
    lng: place.lng.optional(),
    placeName: optionalText('A name', 40),
    expectBy: instant,
    contactIds: z.array(id).max(LIMITS.contactsPerUser).optional(),
  })
  .refine(({ zoneId, groupId }) => zoneId || groupId, {
    message: 'Give the zone that you are going to, or the group that is to check on you.',
    path: ['zoneId'],
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    message: 'A place needs both a latitude and a longitude.',
    path: ['lat'],
  })
  .refine((journey) => journey.lat == null || journey.lng == null || isRealPlace(journey), {
    message: NULL_ISLAND_HINT,
    path: ['lat'],
  });

export const journeyChangeSchema = z.object({ expectBy: instant });

export const SKIPS_HINT = `An expected arrival can hold ${LIMITS.skipsPerArrival} skips.`;

export const skipSchema = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, 'The last day to skip is before the first.');

const expectedArrival = z.object({
  userId: id,
  zoneId: id,
  time: timeOfDay,
  weekdays: z
    .array(z.int().min(1).max(7), 'Weekdays are 1 (Monday) to 7.')
    .min(1, 'Pick at least one day.')
    .max(7),
  timeZone,
  alertUserIds: memberIds.min(1, 'Pick who is told.').optional(),
  isDropOff: z.boolean().optional(),
  skips: z.array(skipSchema).max(LIMITS.skipsPerArrival, SKIPS_HINT).optional(),
  skip: skipSchema.nullish(),
});

export const newExpectedArrivalSchema = expectedArrival.extend({ id: id.optional() });
export const expectedArrivalChangeSchema = expectedArrival.partial();
