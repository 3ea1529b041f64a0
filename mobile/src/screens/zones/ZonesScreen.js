import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { ZoneMark } from '../../components/map/MapMarks';
import MapCard from '../../components/MapCard';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import { describeNight, namesOf } from '../../wording/groupRules';

export default withGroup(function ZonesScreen({ navigation, group }) {
  const isOrganizer = group.role === 'organizer';
  const edit = (zoneId) => navigation.navigate('ZoneEditor', { groupId: group.id, zoneId });
  const add = isOrganizer && { label: 'Add a zone', onPress: () => edit() };

  const describe = ({ radiusM, isDestination, alertUserIds, memberIds, night }) =>
    [
      `${isDestination ? 'Destination' : 'Zone'} · ${radiusM} m · tells ${namesOf(group, alertUserIds)}`,
      memberIds && `Applies to ${namesOf(group, memberIds)}`,
      night && describeNight(night),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Screen title="Safe Zones" fab={group.zones.length > 0 && add}>
      {group.zones.length === 0 ? (
        <EmptyState
          icon="map-marker-radius"
          title="No safe zones yet"
          message={`A circle round home or school tells you when someone arrives or leaves.${isOrganizer ? '' : ' An organizer can add one.'}`}
          action={add}
        />
      ) : (
        <>
          <MapCard label="Map of the zones" frame={group.zones} frameKey={group.zones.length}>
            {group.zones.map((zone) => (
              <ZoneMark key={zone.id} zone={zone} />
            ))}
          </MapCard>
          <Card flush>
            {group.zones.map((zone) => (
              <Row
                key={zone.id}
                icon={zone.isDestination ? 'flag-checkered' : 'map-marker-radius'}
                title={zone.name}
                detail={describe(zone)}
                onPress={isOrganizer ? () => edit(zone.id) : undefined}
              />
            ))}
          </Card>
          <Quiet>
            A zone applies to everyone who is sharing, unless it says otherwise. Nobody is told
            about themselves.
          </Quiet>
        </>
      )}
    </Screen>
  );
});
