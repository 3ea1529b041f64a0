import moment from 'moment';
import { formatOdometer } from '../rules/units.js';

/** "Jan 5, 2027", "63,000 mi", or both. */
export const formatDue = ({ dueDate, dueOdometer }, units) =>
  [
    dueDate && moment.utc(dueDate).format('MMM D, YYYY'),
    dueOdometer != null && formatOdometer(dueOdometer, units),
  ]
    .filter(Boolean)
    .join(' or ');

/** The same words whether the phone's schedule or the server raised it. */
export const wordReminderAlert = (reminder, state, { carName, units }) => ({
  title: `${carName}: ${reminder.title} is ${state === 'due' ? 'due soon' : 'overdue'}`,
  body: `${state === 'due' ? 'Due' : 'It was due'} by ${formatDue(reminder, units)}.`,
});
