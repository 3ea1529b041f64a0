import Action from '../../components/Action';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Notice, { ErrorNotice } from '../../components/Notice';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import { openSystemSettings, worksInBackground } from '../../services/platform/host';
import { useAccount } from '../../stores/accountStore';
import { useInbox } from '../../stores/inbox';
import { useContactAt, useIsOnline, useNotifier, useTracker } from '../../stores/live';
import { useProfile } from '../../stores/profile';
import { formatAge } from '../../wording/time';

const NOTIFICATIONS = {
  granted: 'Allowed.',
  unasked: 'Not allowed yet. Tap to allow them.',
  denied: 'Blocked. Tap to open Settings.',
  unsupported: 'In a browser, alerts show only while this page is in view.',
};

export default function AlertDeliveryScreen({ navigation }) {
  const { notifier } = useAccount();
  const { user, serverInfo, load } = useProfile((state) => state);
  const sendTest = useInbox((state) => state.sendTest);
  const access = useNotifier((state) => state.access);
  const isRunning = useTracker(
    (state) => worksInBackground && state.access.level === 'always' && state.isRunning,
  );
  const [isOnline, contactAt, now] = [useIsOnline(), useContactAt(), useNow()];
  const { run, busy, error } = useAction();
  useRefresh(load);

  return (
    <Screen title="Can alerts reach me?">
      <Card flush>
        <CheckRow
          isMet={access === 'granted'}
          title="Notifications"
          detail={NOTIFICATIONS[access]}
          onPress={{ unasked: notifier.register, denied: openSystemSettings }[access]}
        />
        <CheckRow
          isMet={isRunning}
          title="Background location"
          detail={
            isRunning
              ? 'Running, so the app checks for alerts every minute.'
              : 'Not running. It keeps the app awake to check for alerts, and needs "Always" and sharing on.'
          }
          onPress={
            isRunning || !worksInBackground
              ? undefined
              : () => navigation.navigate('LocationAccess', { purpose: 'sharing' })
          }
        />
        <CheckRow
          isMet={isOnline}
          title="Your server"
          detail={
            contactAt
              ? `Last contact ${formatAge(contactAt, now)}.`
              : 'No contact since the app was opened.'
          }
        />
        <CheckRow
          isMet={serverInfo.canMail}
          title="E-mail"
          detail={
            serverInfo.canMail
              ? `Arrivals, late alerts and critical faults go to ${user.email} if no phone shows them within a minute. An SOS goes at once.`
              : 'Your server has no mail set up, so a missed alert waits until you open the app.'
          }
        />
      </Card>
      <ErrorNotice error={error} />
      <Action kind="main" icon="bell-ring" busy={busy} onPress={() => run(sendTest)}>
        Send a test alert
      </Action>
      <Notice title="What a closed app cannot promise">
        No push company stands between your server and this phone, so nothing can wake the app from
        outside. If it is swiped away, or the phone has put it to sleep, an alert can wait for
        hours. E-mail does not depend on the app, so have it set up. Do not rely on this app in an
        emergency.
      </Notice>
    </Screen>
  );
}
