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
import { ALERT_SWITCH_ROWS } from '../../wording/alerts';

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
            {Object.entries(ALERT_SWITCH_ROWS).map(([type, row]) => (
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
