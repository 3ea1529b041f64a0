import { useNavigation } from '@react-navigation/native';
import CheckRow from '../../components/CheckRow';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import { openSystemSettings, worksInBackground } from '../../services/platform/host';
import { unattended } from '../../services/unattended';
import { useAccount } from '../../stores/accountStore';
import { useNotifier, useTracker } from '../../stores/live';
import { useProfile } from '../../stores/profile';
import { ALERT_SWITCH_ROWS } from '../../wording/alerts';

const NOTIFICATIONS = {
  granted: 'Allowed.',
  unasked: 'Not allowed yet. Tap to allow them.',
  denied: 'Blocked. Tap to open Settings.',
  unsupported: 'In a browser, alerts show only while this page is in view.',
};

const titlesOf = (names) =>
  Object.entries(ALERT_SWITCH_ROWS)
    .filter(([name]) => names.includes(name))
    .map(([, { title }]) => title)
    .join(', ');

/** Whatever on this phone, or in the user's own switches, could keep an alert from being noticed. */
export default function PhoneChecks() {
  const navigation = useNavigation();
  const { notifier } = useAccount();
  const switches = useProfile((state) => state.notifications) ?? {};
  const { access, silencers } = useNotifier((state) => state);
  const off = titlesOf(Object.keys(switches).filter((name) => !switches[name]));

  return (
    <>
      <CheckRow
        isMet={!off}
        title="Types of alert"
        detail={off ? `Switched off: ${off}.` : 'All are on.'}
        onPress={() => navigation.navigate('Notifications')}
      />
      <CheckRow
        isMet={access === 'granted'}
        title="Notifications"
        detail={NOTIFICATIONS[access]}
        onPress={{ unasked: notifier.register, denied: openSystemSettings }[access]}
      />
      {access === 'granted' && silencers && <Silencers {...silencers} />}
      {worksInBackground && <StayingAwake />}
    </>
  );
}

function Silencers({ silent, stoppedByDoNotDisturb }) {
  const [muted, stopped] = [titlesOf(silent), titlesOf(stoppedByDoNotDisturb ?? [])];
  const title = 'Do Not Disturb';
  return (
    <>
      <CheckRow
        isMet={!muted}
        title="Sound"
        detail={
          muted
            ? `Muted or silent in the phone's settings: ${muted}.`
            : "The phone's settings let alerts make a sound."
        }
        onPress={muted ? openSystemSettings : undefined}
      />
      {stoppedByDoNotDisturb ? (
        <CheckRow
          isMet={!stopped}
          title={title}
          detail={
            stopped
              ? `It would silence: ${stopped}. In the app's notification settings, let each override it.`
              : 'An SOS and late alerts get through it.'
          }
          onPress={stopped ? openSystemSettings : undefined}
        />
      ) : (
        <Row
          icon="help-circle"
          title={title}
          detail="An iPhone does not tell the app. Allow Time Sensitive notifications, here and in each Focus."
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}

function StayingAwake() {
  const navigation = useNavigation();
  const { tracker } = useAccount();
  const { access, isRunning, staysReachable } = useTracker((state) => state);
  const hasAccess = access.level === 'always';
  const isAwake = hasAccess && isRunning;
  return (
    <>
      <CheckRow
        isMet={isAwake}
        title="Background location"
        detail={
          isAwake
            ? 'Running. It keeps the app awake, so alerts come within seconds.'
            : `Not running, so an alert can wait for hours. It needs ${hasAccess ? 'sharing on, or Stay reachable' : '"Always"'}.`
        }
        onPress={
          hasAccess
            ? undefined
            : () => navigation.navigate('LocationAccess', { purpose: 'sharing' })
        }
      />
      <SwitchRow
        icon="sleep-off"
        title="Stay reachable"
        detail="Keeps the app awake while your sharing is paused. It takes rough positions, sends none, and uses some battery."
        isOn={staysReachable}
        onChange={(isOn) => unattended(tracker.configure({ staysReachable: isOn }))}
      />
    </>
  );
}
