import { byTime, DAY, MINUTE, SECOND } from '@tracker/shared';
import { systemNotifications } from './systemNotifications';

// iOS keeps 64 waiting notifications, and not necessarily the soonest.
const MOST_WAITING = 50;
// This close to its time, a notification is left to the system, whose clock may be a little off.
const AS_GOOD_AS_SHOWN = 2 * MINUTE;
const REMEMBERED_FOR = 31 * DAY;

export const planKey = ({ reminderId, kind, dueDate }) => `${reminderId} ${kind} ${dueDate}`;

/** Hands coming reminders to the system, which shows them with the app closed and with no signal. */
export async function openPlan(storage) {
  const handedOver = (await storage.read('plan')) ?? {};
  const isAsGoodAsShown = (key) => handedOver[key] <= Date.now() + AS_GOOD_AS_SHOWN;

  return {
    /** Whether the system has already shown what this alert of the server's says. */
    covers: (alert) =>
      systemNotifications.showsAllThatWait &&
      alert.type === 'reminder' &&
      isAsGoodAsShown(planKey(alert)),

    /** Each notice has its time as `at`, and its `planKey` as `id`. */
    async replaceWith(notices) {
      const wanted = notices
        .filter(({ at }) => at > Date.now() + SECOND)
        .sort(byTime)
        .slice(0, MOST_WAITING);
      for (const [key, at] of Object.entries(handedOver)) {
        const isWithdrawn = !isAsGoodAsShown(key) && !wanted.some(({ id }) => id === key);
        if (isWithdrawn) await systemNotifications.withdraw(key);
        if (isWithdrawn || Date.now() - at > REMEMBERED_FOR) delete handedOver[key];
      }
      for (const notice of wanted) {
        if (await systemNotifications.show(notice)) handedOver[notice.id] = notice.at;
        else delete handedOver[notice.id];
      }
      await storage.write('plan', handedOver);
    },
  };
}
