import { randomUUID } from 'node:crypto';
import {
  fixForApi,
  isUsableFix,
  newTracking,
  trackFix,
  tripForApi,
  utcOffsetAt,
} from '@tracker/shared';
import { playback } from './playback.js';

/**
 * Plays fixes as a phone would: through its ping rules and its trip recorder. Gives the trip, ready
 * to save, and the number of pings. Pings are dated as they are sent, so that a fast playback is live.
 */
export async function playTrack(api, fixes, { isFollowed, ping: extras, onProgress, ...pace }) {
  const groups = await api.groups.list();
  const sharing = { zones: groups.flatMap(({ zones }) => zones), isFollowed };
  const points = [];
  let tracking = newTracking();
  let [startAt, last] = [null, null];
  let [pingCount, pingedAt] = [0, 0];

  for await (const { due, progress } of playback(fixes, pace)) {
    const pings = [];
    for (const fix of due) {
      startAt ??= fix.at;
      last = fix;
      const { state, isPingDue, isPoint } = trackFix(tracking, fix, {
        sharing,
        tripStartAt: startAt,
      });
      tracking = state;
      if (isPoint) points.push(fix);
      if (isPingDue) pings.push(fix);
    }
    // Ending a trip is a stop, and a phone pings on stopping.
    if (progress === 1 && pings.at(-1) !== last && isUsableFix(last)) pings.push(last);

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
    trip: tripForApi({ ...details, startAt, endAt: last.at, vehicleId: extras?.vehicleId }, points),
  };
}
