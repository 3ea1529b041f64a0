import { distinct, groupBy, guidanceFor } from '@tracker/shared';
import { findKnowledgeEntries } from '../models/knowledgeEntries.js';
import { estimateCost } from './estimates.js';
import { mentions, profileOf } from './vehicleProfile.js';

const NO_ESTIMATE = {
  partsCostLow: null,
  partsCostHigh: null,
  laborCostLow: null,
  laborCostHigh: null,
};

function fits({ make, model, engine, yearFrom = 0, yearTo = Infinity }, ymme) {
  const year = Number(ymme.slice(0, 4));
  return (
    year >= yearFrom &&
    year <= yearTo &&
    [make, model, engine].every((name) => !name || mentions(ymme, name))
  );
}

const specificity = ({ vehicles }) => Object.keys(vehicles).length;

/** What is known about these codes: our general guidance, under the operator's own entries. */
export async function loadKnowledge(db, codes) {
  const entriesByCode = groupBy(
    await findKnowledgeEntries(db, distinct(codes)),
    ({ code }) => code,
  );

  function guidance(ymme, code) {
    const fitting = (entriesByCode.get(code) ?? []).filter(({ vehicles }) => fits(vehicles, ymme));
    const layers = fitting
      .sort((a, b) => specificity(a) - specificity(b))
      .map((entry) => entry.guidance);
    const isVehicleSpecific = layers.some(({ parts }) => parts);
    return Object.assign({ ...guidanceFor(code), isVehicleSpecific }, ...layers);
  }

  /** The guidance as the API gives it, with costs. They are null where there is no estimate. */
  function advice(ymme, code, laborRate) {
    const found = guidance(ymme, code);
    const { title, meaning, severity, safeToDrive, advice: whatToDo, fix } = found;
    const costs = estimateCost(found, profileOf(ymme), laborRate) ?? NO_ESTIMATE;
    return { code, title, meaning, severity, safeToDrive, advice: whatToDo, fix, ...costs };
  }

  return { guidance, advice };
}
