import { ymmeOf } from '@tracker/shared';
import { mentions } from '../vehicleProfile.js';

const ELECTRIC =
  `electric, ev, bev, kwh, tesla, rivian, lucid, polestar, leaf, ariya, bolt, ioniq 5,
  ioniq 6, ev6, ev9, mach e, lightning, id.3, id.4, e tron, e golf, taycan, i pace, bz4x, solterra, lyriq`.split(
    /,\s+/,
  );
const HYBRID = /hybrid|phev/i;
const DIESEL = /diesel|tdi|duramax|cummins|power ?stroke/i;

/** Whether the car has what a topic `needs`: an 'engine', or one that burns 'gasoline'. */
export function hasPowertrain(vehicle, needs) {
  if (!needs) return true;
  const ymme = ymmeOf(vehicle);
  return !isElectric(ymme) && (needs === 'engine' || !DIESEL.test(ymme));
}

export const isElectric = (ymme) =>
  !HYBRID.test(ymme) && ELECTRIC.some((name) => mentions(ymme, name));
