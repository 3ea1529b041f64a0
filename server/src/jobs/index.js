import { ignoreOutage } from '../db/outage.js';
import { scheduleJobs } from '../models/jobs.js';
import { startExpectedJourney } from '../services/arrivals/expectedArrivals.js';
import { checkFlatBattery } from '../services/health/health.js';
import { checkJourney } from '../services/arrivals/journeyWatch.js';
import { reviewReminders } from '../services/upkeep/reminderWatch.js';
import { checkSilentArrival } from '../services/arrivals/zoneWatch.js';
import { cleanUp } from './cleanUp.js';
import { mailMissedAlerts } from './mailMissedAlerts.js';
import { startJobRunner } from './runner.js';
import { sendMail } from './sendMail.js';

const inTransaction = (work) => (context, payload) =>
  context.transact((tx) => work(tx, payload, context));

export async function startJobs(context) {
  // The job sets its own next time, so on a full disk the one from before this start will do.
  await scheduleJobs(context.db, [{ kind: 'cleanUp', runAt: Date.now() }]).catch(ignoreOutage);
  // Mail has a runner of its own, so that a slow mail server holds up no alert.
  const stops = [
    startJobRunner(context, { mailMissedAlerts, sendMail }),
    startJobRunner(context, {
      cleanUp,
      checkFlatBattery: inTransaction(checkFlatBattery),
      checkJourney: inTransaction(checkJourney),
      checkSilentArrival: inTransaction(checkSilentArrival),
      reviewReminders: inTransaction(reviewReminders),
      startExpectedJourney: inTransaction(startExpectedJourney),
    }),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
