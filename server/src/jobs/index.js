import { ignoreOutage } from '../db/outage.js';
import { scheduleJobs } from '../models/jobs.js';
import { startExpectedJourney } from '../services/arrivals/expectedArrivals.js';
import { checkFlatBattery } from '../services/health/health.js';
import { reviewReminders } from '../services/upkeep/reminderWatch.js';
import { checkMember } from '../services/arrivals/memberWatch.js';
import { noteClock } from '../services/clockSteps.js';
import { cleanUp } from './cleanUp.js';
import { mailMissedAlerts } from './mailMissedAlerts.js';
import { startJobRunner } from './runner.js';
import { sendMail } from './sendMail.js';

const inTransaction = (work) => (context, payload) => context.transact((tx) => work(tx, payload));

export async function startJobs(context) {
  // These set their own next times, so on a full disk the ones from before this start will do.
  await context
    .transact(({ db, now }) =>
      scheduleJobs(
        db,
        ['cleanUp', 'noteClock'].map((kind) => ({ kind, runAt: now })),
      ),
    )
    .catch(ignoreOutage);
  // Mail has a runner of its own, so that a slow mail server holds up no alert.
  const runners = [
    startJobRunner(context, { mailMissedAlerts, sendMail }),
    startJobRunner(context, {
      cleanUp,
      checkFlatBattery: inTransaction(checkFlatBattery),
      checkMember: inTransaction(checkMember),
      noteClock,
      reviewReminders: inTransaction(reviewReminders),
      startExpectedJourney: inTransaction(startExpectedJourney),
    }),
  ];
  return {
    wake: () => runners.forEach(({ wake }) => wake()),
    stop: () => Promise.all(runners.map(({ stop }) => stop())),
  };
}
