import { phone } from './phone';

export const init = (options) => (phone().sentry = options);
export const captureException = (error) => phone().crashes.push(error);
