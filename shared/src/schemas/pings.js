import * as z from 'zod';
import { id, instant, place, refuseNullIsland } from './fields.js';

const ACCURACY_HINT = 'Accuracy is a distance in metres, zero or more.';

// Phones report what they do not know as a negative number.
const known = (schema) => schema.nullish().transform((value) => (value >= 0 ? value : null));

export const pingSchema = z
  .object(
    {
      id: id.optional(),
      ...place,
      accuracy: z.number(ACCURACY_HINT).min(0, ACCURACY_HINT),
      at: instant,
      speed: known(z.number('Speed is a number of metres a second.')),
      battery: known(z.number('Battery is a number.').max(100, 'Battery is at most 100.')),
      vehicleId: id.nullish(),
      isParked: z.boolean().optional(),
      isDoubtful: z.boolean().optional(),
    },
    'A ping is a JSON object.',
  )
  .refine(...refuseNullIsland);
