import { ApiProblem } from '@tracker/shared';
import { reportCrash } from './platform/crashReports';

/**
 * For work that nobody is waiting on. A failed call to the server is expected there, and is made
 * up for on the next connection. Anything else is a fault of ours, and is reported.
 */
export const unattended = (promise) =>
  promise.catch((error) => {
    if (!(error instanceof ApiProblem)) reportCrash(error);
  });
