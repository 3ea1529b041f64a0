import * as z from 'zod';
import { REMINDER_TYPES } from '../rules/reminders.js';
import {
  day,
  id,
  odometer,
  optionalText,
  paging,
  requiredText,
  typedDecimal,
  typedKm,
} from './fields.js';

const wholeKm = odometer.transform(Math.round);
const MONTHS_HINT = 'Enter a whole number of months, from 1 to 120.';
const months = z.int(MONTHS_HINT).min(1, MONTHS_HINT).max(120, MONTHS_HINT);
const intervalKm = odometer
  .min(1, 'An interval must be more than nothing.')
  .max(1_000_000, 'That interval is too long.');

export const upkeepFilterSchema = z.object({ vehicleId: id.optional(), ...paging });

const reminder = z.object({
  type: z.enum(REMINDER_TYPES, `A type is one of ${REMINDER_TYPES.join(', ')}.`),
  title: requiredText('A title', 80),
  dueDate: day.nullish(),
  dueOdometer: wholeKm.nullish(),
  intervalMonths: months.nullish(),
  intervalKm: intervalKm.nullish(),
});

const needsALimit = [
  ({ dueDate, dueOdometer }) => dueDate != null || dueOdometer != null,
  { message: 'Give a due date or a due mileage.', path: ['dueOdometer'] },
];

export const wholeReminderSchema = reminder.refine(...needsALimit);
export const newReminderSchema = reminder
  .extend({ id: id.optional(), vehicleId: id })
  .refine(...needsALimit);
export const reminderChangeSchema = reminder.partial();
export const reminderDoneSchema = z.object({ date: day.optional(), odometer: wholeKm.optional() });

export const reminderFormSchema = (units) =>
  reminder
    .extend({
      dueOdometer: typedKm(units).pipe(odometer.nullable()),
      intervalKm: typedKm(units).pipe(intervalKm.nullable()),
      intervalMonths: z
        .string()
        .transform((typed) => (typed.trim() ? Number(typed) : null))
        .pipe(months.nullable()),
    })
    .refine(...needsALimit);

const cost = z
  .number('Enter the cost, like 49.90.')
  .min(0, 'A cost cannot be negative.')
  .max(10_000_000, 'That cost is too large.')
  .transform((value) => Math.round(value * 100) / 100);

const record = z.object({
  date: day,
  odometer: wholeKm.nullish(),
  service: requiredText('What was done', 120),
  cost: cost.nullish(),
  shopName: optionalText('The shop', 120),
  note: optionalText('The note', 1000),
});

export const newRecordSchema = record.extend({ id: id.optional(), vehicleId: id });
export const recordChangeSchema = record.partial();

export const recordFormSchema = (units) =>
  record.extend({
    odometer: typedKm(units).pipe(odometer.nullable()),
    cost: z
      .string()
      // Beside a dollar sign, a comma can only mark thousands.
      .overwrite((typed) =>
        typed.replace(/^\s*\$\s*(\d{1,3}),(\d{3})\s*$/, '$1$2').replace('$', ''),
      )
      .pipe(typedDecimal)
      .pipe(cost.nullable()),
  });

export const odometerFormSchema = (units) => z.object({ odometer: typedKm(units).pipe(odometer) });
