import Card from '../../components/Card';
import Loadable from '../../components/Loadable';
import { ErrorNotice } from '../../components/Notice';
import NotificationsPrompt from '../../components/NotificationsPrompt';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import useRefresh from '../../hooks/useRefresh';
import { useProfile } from '../../stores/profile';

const TYPES = {
  sos: { icon: 'alarm-light', title: 'SOS', detail: 'Someone in a group calls for help.' },
  late: {
    icon: 'clock-alert',
    title: 'Late alerts',
    detail: 'Someone has not arrived, or left a zone at night.',
  },
  arrival: {
    icon: 'map-marker-check',
    title: 'Arrivals',
    detail: 'Someone arrived safely.',
  },
  zone: {
    icon: 'map-marker-radius',
    title: 'Safe zones',
    detail: 'Someone entered or left a zone.',
  },
  health: {
    icon: 'engine',
    title: 'Vehicle health',
    detail: 'A trouble code, or a battery or charging problem.',
  },
  reminder: {
    icon: 'calendar-check',
    title: 'Reminders',
    detail: 'Something is due soon, or overdue.',
  },
  appointment: {
    icon: 'store-clock-outline',
    title: 'Appointments',
    detail: 'A shop confirmed or declined.',
  },
};

export default function NotificationsScreen() {
  const { notifications, setNotifications, load } = useProfile((state) => state);
  const request = useRefresh(load);
  const { run, error } = useAction();
  return (
    <Screen title="Notifications">
      <NotificationsPrompt reason="Alerts show only while the app is open." />
      <ErrorNotice error={error} />
      <Loadable data={notifications} request={request}>
        {() => (
          <Card flush>
            {Object.entries(TYPES).map(([type, row]) => (
              <SwitchRow
                key={type}
                {...row}
                isOn={notifications[type] !== false}
                onChange={(isOn) => run(() => setNotifications({ [type]: isOn }))}
              />
            ))}
          </Card>
        )}
      </Loadable>
      <Quiet>
        A type that is off raises no alert on any of your phones, and no e-mail. You are always
        asked about your own journeys.
      </Quiet>
    </Screen>
  );
}
