import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  AGREEING_TIME,
  fixForApi,
  isUsableFix,
  newTracking,
  placesToWatch,
  SECOND,
  trackFix,
  tripForApi,
  utcOffsetAt,
} from '@tracker/shared';
import { playback } from './playback.js';

/**
 * Plays fixes as a phone would: through its ping rules and its trip recorder. Gives the trip, ready
 * to save, the number of pings and the last `place`. Pings are dated as they are sent, so that a
 * fast playback is live.
 */
export async function playTrack(api, fixes, { isFollowed, ping: extras, onProgress, ...pace }) {
  const groups = await api.groups.list();
  const sharing = {
    zones: groups.flatMap(({ zones, journeys }) => placesToWatch(zones, journeys)),
    isFollowed,
  };
  const points = [];
  let tracking = newTracking();
  let [startAt, last, place] = [null, null, null];
  let [pingCount, pingedAt] = [0, 0];

  for await (const { due, progress } of playback(fixes, pace)) {
    const pings = [];
    for (const fix of due) {
      startAt ??= fix.at;
      last = fix;
      if (isUsableFix(fix)) place = fix;
      const { state, ping, isPoint } = trackFix(tracking, fix, {
        sharing,
        tripStartAt: startAt,
      });
      tracking = state;
      if (isPoint) points.push(fix);
      if (ping) pings.push(ping);
    }

    const dated = pings.map((fix, i) => {
      pingedAt = Math.max(pingedAt + 1, Date.now() - pings.length + i);
      return { ...fixForApi({ ...fix, at: pingedAt }), ...extras };
    });
    if (dated.length > 0) await api.groups.sendPings(dated);
    pingCount += dated.length;
    onProgress?.({ progress, fix: last });
  }

  const details = {
    id: randomUUID(),
    source: 'manual',
    utcOffsetMinutes: utcOffsetAt(startAt),
  };
  return {
    pingCount,
    place,
    trip: tripForApi({ ...details, startAt, endAt: last.at, vehicleId: extras?.vehicleId }, points),
  };
}

const PARKED_PING_INTERVAL = 3 * SECOND;

/**
 * Switches the engine off. A fast playback moves as no car can, so the server may want the phone to
 * stay put for a while before it believes the place. `onWait` hears if so.
 */
export async function parkAt(api, { lat, lng, accuracy }, { ping: extras, onWait }) {
  for (let waited = 0; waited <= 2 * AGREEING_TIME; waited += PARKED_PING_INTERVAL) {
    const fix = fixForApi({ lat, lng, accuracy, speed: 0, at: Date.now() });
    const { isUndecided } = await api.groups.sendPings([{ ...fix, ...extras, isParked: true }]);
    if (!isUndecided) return;
    if (waited === 0) onWait();
    await sleep(PARKED_PING_INTERVAL);
  }
}
