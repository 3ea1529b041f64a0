import chassisAndBody from './chassisAndBody.js';
import diesel from './diesel.js';
import electrical from './electrical.js';
import emissions from './emissions.js';
import engine from './engine.js';
import fuelAndAir from './fuelAndAir.js';
import fuelSupply from './fuelSupply.js';
import hybrid from './hybrid.js';
import ignition from './ignition.js';
import oxygenSensors from './oxygenSensors.js';
import throttle from './throttle.js';
import transmission from './transmission.js';
import turbo from './turbo.js';

// General guidance written by a model, not a diagnosis. Costs are typical US dollars and labor
// hours (diagnosis included) for a mid-size mainstream 4-cylinder car about 6 years old.
export const troubleCodes = [
  ...chassisAndBody,
  ...diesel,
  ...electrical,
  ...emissions,
  ...engine,
  ...fuelAndAir,
  ...fuelSupply,
  ...hybrid,
  ...ignition,
  ...oxygenSensors,
  ...throttle,
  ...transmission,
  ...turbo,
];
