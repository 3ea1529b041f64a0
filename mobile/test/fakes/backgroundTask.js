import { phone } from './phone';

export const BackgroundTaskResult = { Success: 1 };

export const registerTaskAsync = async (name, options) =>
  (phone().periodicTask = { name, options });
