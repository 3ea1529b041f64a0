import { describeMail } from '@tracker/shared';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import EmptyState from '../../components/EmptyState';
import IconAction from '../../components/IconAction';
import { openAlert } from '../../components/links';
import Loadable from '../../components/Loadable';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useRefresh from '../../hooks/useRefresh';
import { useInbox } from '../../stores/inbox';
import { useMyId } from '../../stores/profile';
import { lookOfAlert } from '../../wording/alerts';
import { formatMoment } from '../../wording/time';

export default function AlertsScreen({ navigation }) {
  const { alerts, load, markRead } = useInbox((state) => state);
  const request = useRefresh(load, { frames: 'delivery.changed' });
  const myId = useMyId();
  const unreadIds = alerts?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];

  function open(alert) {
    markRead([alert.id]);
    openAlert(navigation, alert, myId);
  }

  return (
    <Screen
      title="Alerts"
      actions={
        unreadIds.length > 0 && (
          <IconAction
            icon="check-all"
            label="Mark all as read"
            onPress={() => markRead(unreadIds)}
          />
        )
      }
    >
      <Loadable data={alerts} request={request}>
        {() =>
          alerts.length === 0 ? (
            <EmptyState
              icon="bell-check-outline"
              title="No alerts"
              message="Trouble with a car, and who has arrived or has not, will show here."
            />
          ) : (
            <Card flush>
              {alerts.map((alert) => (
                <Row
                  key={alert.id}
                  left={<Disc {...lookOfAlert(alert)} size={40} />}
                  title={alert.title}
                  detail={alert.body}
                  right={alert.isRead ? null : <UnreadMark />}
                  onPress={() => open(alert)}
                >
                  <Quiet variant="bodySmall">{formatMoment(alert.at)}</Quiet>
                  <MailOutcome mail={alert.delivery?.mail} />
                </Row>
              ))}
            </Card>
          )
        }
      </Loadable>
    </Screen>
  );
}

// A mail that is merely waiting, or was never needed, is no news.
function MailOutcome({ mail }) {
  const { tone, text } = mail ? describeMail(mail) : { tone: 'neutral' };
  return tone === 'neutral' ? null : (
    <Quiet variant="bodySmall" tone={tone === 'good' ? 'neutral' : 'warning'}>
      {text}
    </Quiet>
  );
}

function UnreadMark() {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label="Unread"
      style={[styles.unread, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  unread: { width: 10, height: 10, borderRadius: 5 },
});
