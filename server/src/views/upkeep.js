import { reminderState } from '@tracker/shared';

export const reminderView = (reminder, { today, vehicle }) => ({
  ...reminder,
  state: reminderState(reminder, { today, odometer: Math.round(vehicle.odometer.km) }),
});
