import { phone } from './phone';

export const defineTask = (name, task) => phone().tasks.set(name, task);
