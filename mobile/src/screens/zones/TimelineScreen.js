import { groupBy, memberName, zoneVerb } from '@tracker/shared';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import useAction from '../../hooks/useAction';
import useRefresh from '../../hooks/useRefresh';
import { memberOf, useGroups } from '../../stores/groups';
import { space } from '../../theme';
import { lookOfAlert } from '../../wording/alerts';
import { formatClock, formatDay, formatMoment, toDay } from '../../wording/time';

export default withGroup(function TimelineScreen({ group }) {
  const events = useGroups((state) => state.events[group.id]);
  const loadEvents = useGroups((state) => state.loadEvents);
  const hasMore = useGroups((state) => state.hasMoreEvents[group.id]);
  const { run, busy, error } = useAction();
  const request = useRefresh(() => loadEvents(group.id), { frames: 'zone.event group.changed' });

  // The cache can still hold events of a member or zone that is gone.
  const rows = events
    ?.map((event) => ({
      ...event,
      member: memberOf(group, event.userId),
      zone: group.zones.find(({ id }) => id === event.zoneId),
    }))
    .filter(({ member, zone }) => member && zone);
  const days = [...groupBy(rows ?? [], ({ at }) => toDay(at))];

  return (
    <Screen title="Timeline">
      <Loadable data={rows} request={request}>
        {() =>
          days.length === 0 ? (
            <EmptyState
              icon="timeline-clock-outline"
              title="Nothing yet"
              message="Arriving at and leaving the group's safe zones shows here, for 30 days."
            />
          ) : (
            days.map(([day, ofDay]) => (
              <View key={day} style={styles.day}>
                <Text variant="titleMedium">{formatDay(day)}</Text>
                <Card flush>
                  {ofDay.map(({ id, kind, certainty, member, zone, at, after }) => (
                    <Row
                      key={id}
                      left={<Disc {...lookOfAlert({ kind })} size={40} />}
                      title={`${memberName(member)} ${zoneVerb({ kind, certainty })} ${zone.name}`}
                      detail={
                        after
                          ? `After ${formatMoment(after)}, and by ${formatClock(at)}`
                          : formatClock(at)
                      }
                    />
                  ))}
                </Card>
              </View>
            ))
          )
        }
      </Loadable>
      <ErrorNotice error={error} />
      {hasMore && (
        <Action busy={busy} onPress={() => run(() => loadEvents(group.id, { isForMore: true }))}>
          Show earlier
        </Action>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  day: { gap: space.s },
});
