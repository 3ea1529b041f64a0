import { LIMITS, toIso } from '@tracker/shared';
import { playback } from './playback.js';

/** Sends device records as their times come round. Gives the refused ones' messages. */
export async function playRecords(api, deviceId, records, { onProgress, ...pace }) {
  const refusals = [];
  for await (const { due, progress } of playback(records, pace)) {
    for (let i = 0; i < due.length; i += LIMITS.batchItems) {
      const batch = due
        .slice(i, i + LIMITS.batchItems)
        .map(({ at, record }) => ({ ...record, t: toIso(at) }));
      const { rejected } = await api.health.sendReadings(deviceId, batch);
      refusals.push(...rejected.map(({ message }) => message));
    }
    onProgress({ progress });
  }
  return refusals;
}
