import { SECOND, shiftBy } from '@tracker/shared';
import { HOME } from '../../../server/test/support/factories';

const METRES_A_SECOND = 15;

/** A road due north from Home. `next(count)` lets time pass, and gives the fixes made meanwhile. */
export function openRoad(world, { everyS = 4 } = {}) {
  const road = { northM: 0, fixCount: 0 };
  road.next = async (count, speed = METRES_A_SECOND) => {
    const startAt = Date.now();
    await world.pass(count * everyS * SECOND);
    road.fixCount += count;
    return Array.from({ length: count }, (_, i) => ({
      ...shiftBy(HOME, (road.northM += speed * everyS), 0),
      at: startAt + (i + 1) * everyS * SECOND,
      speed,
    }));
  };
  return road;
}
