import cabin from './cabin.js';
import chassis from './chassis.js';
import engine from './engine.js';
import upkeep from './upkeep.js';

// General guidance written by a model. Costs have the same baseline as the trouble codes'.
export const parts = [...upkeep, ...chassis, ...engine, ...cabin];

export const partById = (id) => parts.find((part) => part.id === id);
