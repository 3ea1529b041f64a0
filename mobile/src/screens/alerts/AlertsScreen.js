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
import { lookOfAlert } from '../../wording/alerts';
import { formatMoment } from '../../wording/time';

export default function AlertsScreen({ navigation }) {
  const { alerts, load, markRead } = useInbox((state) => state);
  const request = useRefresh(load);
  const unreadIds = alerts?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];

  function open(alert) {
    markRead([alert.id]);
    openAlert(navigation, alert);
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
                </Row>
              ))}
            </Card>
          )
        }
      </Loadable>
    </Screen>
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
