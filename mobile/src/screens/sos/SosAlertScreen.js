import { mapLink, SOS_ADVICE } from '@tracker/shared';
import { Linking } from 'react-native';
import Action from '../../components/Action';
import Gone from '../../components/Gone';
import { MapPin } from '../../components/map';
import { MapToken } from '../../components/map/MapMarks';
import MapCard from '../../components/MapCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import useServerNow from '../../hooks/useServerNow';
import { useInbox } from '../../stores/inbox';
import { formatAge } from '../../wording/time';

export default function SosAlertScreen({ navigation, route }) {
  const { alerts, load } = useInbox((state) => state);
  const alert = alerts?.find(({ id }) => id === route.params.id);
  const now = useServerNow();
  if (!alert) return <Gone thing="alert" load={load} />;

  const { title, body, at, groupId, userId, lat, lng } = alert;
  const place = lat != null && { lat, lng };
  return (
    <Screen title={title}>
      <Notice tone="danger" icon="alarm-light" title={`Sent ${formatAge(at, now)}`}>
        {body} {SOS_ADVICE}
      </Notice>
      {place && (
        <MapCard label="Where the SOS was sent" frame={[place]}>
          <MapPin place={place} label={title}>
            <MapToken icon="alarm-light" />
          </MapPin>
        </MapCard>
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
