import { findings } from './findings.js';
import { troubleCodes } from './troubleCodes/index.js';

const GUIDANCE = new Map(
  [...troubleCodes, ...findings].flatMap(({ titles, ...entry }) =>
    Object.entries(titles).map(([code, title]) => [code, { code, title, ...entry }]),
  ),
);

// SAE J2012 gives a code's first letter to an area, and its third character to a system.
const AREAS = {
  P: 'engine or transmission',
  B: 'body electronics',
  C: 'brakes, steering or suspension',
  U: 'onboard network',
};
const POWERTRAIN_SYSTEMS = {
  0: 'fuel, air or emission control',
  1: 'fuel and air metering',
  2: 'fuel and air metering',
  3: 'ignition system',
  4: 'emission controls',
  5: 'speed and idle control',
  6: 'engine computer circuits',
  7: 'transmission',
  8: 'transmission',
  9: 'transmission',
  A: 'hybrid system',
  B: 'hybrid system',
  C: 'hybrid system',
};

function unlistedCode(code) {
  // Makers number their own codes (P1, P3) as they like, so only the area is known.
  const system = (/^P[02]/.test(code) && POWERTRAIN_SYSTEMS[code[2]]) || AREAS[code[0]];
  return {
    code,
    title: `Fault in the ${system}`,
    meaning: `The car reports a fault in the ${system}. This code is not in the knowledge base, so its exact meaning is unknown here.`,
    severity: 'medium',
    safeToDrive: 'caution',
    advice:
      'Have it read soon. Stop if a red or flashing light shows, or the car drives differently.',
    fix: `Give a shop the code ${code}. They can look it up for this make.`,
  };
}

export const listedGuidance = () => [...GUIDANCE.values()];

/** General guidance for any trouble code or finding. */
export const guidanceFor = (code) => GUIDANCE.get(code) ?? unlistedCode(code);
