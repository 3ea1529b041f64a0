import amber from './amber.js';
import blue from './blue.js';
import green from './green.js';
import red from './red.js';

/**
 * Dashboard lights, the most serious color first. `color` is the usual one, as makers differ.
 * `symbol` names the app's picture of it, and `words` are what a driver might call it.
 */
export const WARNING_LIGHTS = [...red, ...amber, ...green, ...blue];
