import { batteryBand, isChargingFault } from '../health/volts.js';
import { MINUTE } from '../time.js';

const SAMPLE_INTERVAL = { running: MINUTE, parked: 15 * MINUTE };

// A voltage that sits on a band's edge crosses it with every flicker of noise.
const FLICKER_VOLTS = 0.15;
const FLICKERS_KEPT = 6;

/**
 * Sorts a stream of readings into `change` (always kept), `sample` (a steady reading that is due
 * for the chart) and `steady` (says nothing new). Start with a state of null.
 */
export function weighReading(previous, reading) {
  // Stored records that arrive behind newer ones are a stream of their own.
  const last = previous && reading.at >= previous.at ? previous : null;
  const ignition = reading.ignition ?? last?.ignition ?? false;
  // Each drive starts afresh, so its first look at the codes is always kept.
  const known = last?.ignition === ignition ? last : { flickers: 0 };
  const volts = reading.batteryVolts ?? known.volts;
  const next = {
    at: reading.at,
    ignition,
    volts,
    band: volts == null ? undefined : `${batteryBand(volts)} ${ignition && isChargingFault(volts)}`,
    vin: reading.vin ?? last?.vin,
    codes: reading.codes?.join() ?? known.codes,
    monitors: reading.monitors ? JSON.stringify(reading.monitors) : known.monitors,
    flickers: 0,
  };

  const crossedBand = next.band !== known.band;
  const isFlicker = crossedBand && Math.abs(volts - known.volts) < FLICKER_VOLTS;
  if (
    known !== last ||
    next.vin !== known.vin ||
    next.codes !== known.codes ||
    next.monitors !== known.monitors ||
    (crossedBand && !isFlicker)
  ) {
    return { state: next, weight: 'change' };
  }
  if (isFlicker && known.flickers < FLICKERS_KEPT) {
    return { state: { ...next, flickers: known.flickers + 1 }, weight: 'change' };
  }
  if (reading.at - known.at >= SAMPLE_INTERVAL[ignition ? 'running' : 'parked']) {
    // Each sample earns one crossing back, so a quiet spell restores them all.
    return { state: { ...next, flickers: Math.max(0, known.flickers - 1) }, weight: 'sample' };
  }
  return { state: last, weight: 'steady' };
}
