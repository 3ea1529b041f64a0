import * as z from 'zod';
import { INVITE_LENGTH, tidyInviteCode } from '../rules/invites.js';
import { LIMITS } from '../rules/limits.js';
import {
  id,
  instant,
  memberIds,
  place,
  refuseNullIsland,
  requiredText,
  timeOfDay,
  timeZone,
} from './fields.js';

export const groupSchema = z.object({ id: id.optional(), name: requiredText('A name', 40) });

export const inviteSchema = z.object({
  code: z
    .string('Enter the invite code.')
    .overwrite(tidyInviteCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_LENGTH}}$`),
      `An invite code has ${INVITE_LENGTH} letters and digits.`,
    ),
});

export const joinSchema = inviteSchema.extend({
  consent: z.literal(true, 'Joining a group needs your consent to share your location.'),
});

export const memberChangeSchema = z.object({
  sharing: z.enum(['on', 'paused'], 'Sharing is on or paused.').optional(),
  at: instant.optional(),
  role: z.enum(['organizer', 'member'], 'A role is organizer or member.').optional(),
});

const { min, max } = LIMITS.zoneRadiusM;
const RADIUS_HINT = `The radius must be a whole number from ${min} to ${max} m.`;

const zone = z.object({
  name: requiredText('A name', 40),
  ...place,
  radiusM: z.int(RADIUS_HINT).min(min, RADIUS_HINT).max(max, RADIUS_HINT),
  isDestination: z.boolean().optional(),
  alertUserIds: memberIds.optional(),
  memberIds: memberIds.nullish(),
  night: z
    .object({ from: timeOfDay, to: timeOfDay, timeZone })
    .refine(({ from, to }) => from !== to, 'The night cannot end when it begins.')
    .nullish(),
});

export const newZoneSchema = zone.extend({ id: id.optional() }).refine(...refuseNullIsland);
export const zoneChangeSchema = zone.partial();
