import asking from './asking.js';
import carThings from './carThings.js';
import sharedThings from './sharedThings.js';
import signs from './signs.js';

export { asking, carThings, sharedThings, signs };

/** Each concept, with the phrases that mean it. The longest phrase wins, and may mean several. */
export const CONCEPTS = { ...carThings, ...sharedThings, ...signs, ...asking };

const NOISES = 'squeal grind click tick knock bang ping pop clunk creak rattle hum whine hiss loud';

/** The wider concept that each of these also counts as. */
export const BROADER = {
  ...Object.fromEntries(NOISES.split(' ').map((name) => [name, 'noise'])),
  breakMisspelt: 'brake',
  checkEngine: 'light',
  diesel: 'fuel',
  gasoline: 'fuel',
  notWorking: 'broken',
  pouring: 'leak',
  powerSteering: 'steering',
  snapped: 'broken',
  wobble: 'shake',
};

/** These say little by themselves, so they count for less in a match. */
export const WEAK_CONCEPTS = new Set(
  'noise broken not car which whatIs when where driving constant howMuch canI fine it picture'.split(
    ' ',
  ),
);

/** "No smoke" and "not overheating" report that there is none. */
export const DENIABLE = new Set(
  'smoke leak overheat noise smell shake fire flashing flat stall soft burning light'.split(' '),
);

/** Said with nothing else to go on, these are taken to be about the car. */
export const LIKELY_ABOUT_CARS = new Set(
  'overheat noStart hardStart stall breakdown veer idle runRough noOil crash registration battery oil ac flood noMove lostAllPower alignment starter shocks milestone spare'.split(
    ' ',
  ),
);
