import { formatOdometer, isFarAhead, vehicleName } from '@tracker/shared';
import { confirm } from '../../stores/feedback';

/** Asks before taking a figure that is far past the car's own, and refuses its field if it was a slip. */
export async function confirmOdometer(typedKm, vehicle, units) {
  if (!isFarAhead(typedKm, vehicle.odometer)) return;
  const question = {
    title: `Is ${formatOdometer(typedKm, units)} right?`,
    message: `That is far past the ${formatOdometer(vehicle.odometer, units)} that ${vehicleName(vehicle)} shows.`,
    action: 'It is right',
    refusal: 'Correct it',
  };
  if (!(await confirm(question)))
    throw Object.assign(new Error('Correct the odometer.'), {
      fields: { odometer: 'Correct this figure.' },
    });
}
