import brakesAndSteering from './brakesAndSteering.js';
import cabin from './cabin.js';
import engine from './engine.js';
import smokeAndLeaks from './smokeAndLeaks.js';

// General guidance written by a model, not a diagnosis. `repairs` are ids of parts.
export const symptoms = [...smokeAndLeaks, ...brakesAndSteering, ...engine, ...cabin];
