import { mapLink } from '@tracker/shared';
import { Linking, StyleSheet } from 'react-native';
import Action from '../../components/Action';
import Gone from '../../components/Gone';
import { MapCanvas, MapPin } from '../../components/map';
import { MapToken } from '../../components/map/MapMarks';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import useNow from '../../hooks/useNow';
import { useInbox } from '../../stores/inbox';
import { radius } from '../../theme';
import { formatAge } from '../../wording/time';

export default function SosAlertScreen({ navigation, route }) {
  const { alerts, load } = useInbox((state) => state);
  const alert = alerts?.find(({ id }) => id === route.params.id);
  const now = useNow();
  if (!alert) return <Gone thing="alert" load={load} />;

  const { title, body, at, groupId, userId, lat, lng } = alert;
  const place = lat != null && { lat, lng };
  return (
    <Screen title={title}>
      <Notice tone="danger" icon="alarm-light" title={`Sent ${formatAge(at, now)}`}>
        {body} Try to reach them now. If you cannot, call the emergency services.
      </Notice>
      {place && (
        <MapCanvas label="Where the SOS was sent" frame={[place]} style={styles.map}>
          <MapPin place={place} label={title}>
            <MapToken icon="alarm-light" />
          </MapPin>
        </MapCanvas>
      )}
      {place && (
        <Action kind="main" icon="map" onPress={() => Linking.openURL(mapLink(place))}>
          Open in a street map
        </Action>
      )}
      <Action onPress={() => navigation.navigate('GroupMap', { groupId, userId })}>
        Group Map
      </Action>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radius.card, overflow: 'hidden' },
});
