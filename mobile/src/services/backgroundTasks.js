import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { currentAccount } from './account/session';
import { LOCATION_TASK, locationSource, toFix } from './location/locationSource';
import { unattended } from './unattended';

// The entry file imports this one: the system unregisters a task that it finds undefined.

const ALERT_CHECK_TASK = 'alert-check';
const ALERT_CHECK_MINUTES = 15;

// Fixes that came while storage could not be read, as before the first unlock after a restart.
const heldFixes = [];

TaskManager.defineTask(LOCATION_TASK, ({ data }) =>
  unattended(takeLocations(data?.locations ?? [])),
);

async function takeLocations(locations) {
  heldFixes.push(...locations.map(toFix));
  const account = await currentAccount();
  const fixes = heldFixes.splice(0);
  if (!account) return locationSource.run('off');
  // Stored before anything is sent: Android ends the task after 15 seconds.
  await account.tracker.takeFixes(fixes);
  await account.connection.keepOpen();
  await account.tick();
}

TaskManager.defineTask(ALERT_CHECK_TASK, async () => {
  await unattended(currentAccount().then((account) => account?.tick()));
  return BackgroundTask.BackgroundTaskResult.Success;
});

unattended(
  BackgroundTask.registerTaskAsync(ALERT_CHECK_TASK, { minimumInterval: ALERT_CHECK_MINUTES }),
);
// iOS also launches the app for a Bluetooth device, with no task and no screen.
unattended(currentAccount());
