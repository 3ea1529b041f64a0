import { isWorthRecording } from '../trips/recording.js';
import { newCadence, paceFix } from './cadence.js';

export const newTracking = () => ({ cadence: newCadence(), lastPoint: null });

/**
 * What a phone does with one fix: the `ping` to send, if any, and whether to add it to the running trip.
 * `sharing` is null while nothing is shared, and otherwise the options of `paceFix`.
 */
export function trackFix(previous, fix, { sharing, tripStartAt }) {
  const { cadence, ping } = sharing
    ? paceFix(previous.cadence, fix, sharing)
    : { cadence: newCadence(), ping: null };
  const isPoint = tripStartAt != null && isWorthRecording(fix, previous.lastPoint, tripStartAt);
  return { state: { cadence, lastPoint: isPoint ? fix : previous.lastPoint }, ping, isPoint };
}
