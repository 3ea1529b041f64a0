import { describePlace, destinationOf, memberName } from '@tracker/shared';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Gone from '../../components/Gone';
import { ZoneMark } from '../../components/map/MapMarks';
import PersonMark from '../../components/map/PersonMark';
import MapCard from '../../components/MapCard';
import Notice from '../../components/Notice';
import ReachActions from '../../components/ReachActions';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import useRefresh from '../../hooks/useRefresh';
import useServerNow from '../../hooks/useServerNow';
import { memberOf, useGroups, usePin } from '../../stores/groups';
import { useStoryLead } from '../../stores/inbox';
import { useUnits } from '../../stores/profile';
import { lookOfAlert } from '../../wording/alerts';
import { capitalized, pinDetails, pinStatus } from '../../wording/people';

/** Where a late alert or a night's exit opens: the person, and how to reach them. */
export default withGroup(function MissingMemberScreen({ navigation, route, group }) {
  const { userId, alertId } = route.params;
  const load = useGroups((state) => state.load);
  const pin = usePin(group.id, userId);
  const news = useStoryLead(alertId);
  const units = useUnits();
  const now = useServerNow();
  useRefresh(load);
  const member = memberOf(group, userId);
  if (!member) return <Gone thing="member" load={load} />;

  const name = memberName(member);
  const journey = group.journeys.find(({ id }) => id === news?.journeyId);
  const destination = destinationOf(journey ?? { zoneId: news?.zoneId }, group.zones);
  const place = pin && describePlace(pin, group.zones, units, destination);
  const frame = [pin, destination].filter(Boolean);

  return (
    <Screen title={name}>
      <ReachActions name={name} phone={member.phone} place={pin} />
      {frame.length > 0 && (
        <MapCard
          label={`Where ${name} is`}
          frame={frame}
          frameKey={frame.map(({ lat }) => lat.toFixed(2)).join()}
        >
          {destination && <ZoneMark zone={destination} />}
          {pin && <PersonMark name={name} place={pin} />}
        </MapCard>
      )}
      {news && (
        <Notice {...lookOfAlert(news)} title={news.title}>
          {news.body}
        </Notice>
      )}
      <Card flush>
        <Row
          icon={pin ? 'map-marker' : 'map-marker-off'}
          title={place ? capitalized(place) : pinStatus(member, pin, now).text}
          detail={
            pin &&
            [place && pinStatus(member, pin, now).text, pinDetails(member, pin, units)]
              .filter(Boolean)
              .join(' · ')
          }
        />
      </Card>
      <Action onPress={() => navigation.navigate('GroupMap', { groupId: group.id, userId })}>
        Group Map
      </Action>
    </Screen>
  );
});
