import { countOf, destinationOf, memberName } from '@tracker/shared';
import { ScrollView, StyleSheet } from 'react-native';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import IconAction from '../../components/IconAction';
import LocationStatus from '../../components/LocationStatus';
import { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import useServerNow from '../../hooks/useServerNow';
import useRefresh from '../../hooks/useRefresh';
import { useContacts } from '../../stores/contacts';
import { memberOf, useGroups } from '../../stores/groups';
import { useMyId } from '../../stores/profile';
import { space } from '../../theme';
import { formatAge } from '../../wording/time';
import JourneyCard, { journeysToShow } from '../arrivals/JourneyCard';
import SosButton from '../sos/SosButton';
import GroupMap from './GroupMap';
import MemberRow from './MemberRow';
import SharingCard from './SharingCard';
import useFollowing from './useFollowing';

export default withGroup(function GroupMapScreen({ navigation, route, group }) {
  const { userId, vehicleId } = route.params;
  const myId = useMyId();
  const now = useServerNow();
  const hasContactToMail = useContacts(({ contacts }) => contacts?.some(({ email }) => email));
  const following = useFollowing(group);
  useRefresh(useGroups((state) => state.load));

  const open = (screen) => () => navigation.navigate(screen, { groupId: group.id });
  const select = (subject) =>
    navigation.setParams({ userId: undefined, vehicleId: undefined, ...subject });
  const isOrganizer = group.role === 'organizer';
  const parkedCars = group.cars.filter(({ isParked }) => isParked);
  const isUnderWay = group.journeys.some(
    (journey) =>
      journey.userId === myId &&
      !journey.expectedArrivalId &&
      destinationOf(journey, group.zones) &&
      journey.state !== 'arrived',
  );
  const canSetOut = !isUnderWay && (group.members.length > 1 || hasContactToMail);
  const isAsked = group.journeys.some(
    ({ userId: id, state }) => id === myId && ['asked', 'late'].includes(state),
  );

  return (
    <Screen
      fixed
      title={group.name}
      actions={
        <>
          {isOrganizer && (
            <IconAction icon="account-plus" label="Invite" onPress={open('Invite')} />
          )}
          <SosButton />
        </>
      }
    >
      <GroupMap
        group={group}
        selected={{ userId, vehicleId }}
        followedId={following.userId}
        onSelect={select}
      />
      {/* A new journey or a late one is at the top, so the list starts over to show it. */}
      <ScrollView
        key={group.journeys.map(({ state }) => state).join()}
        style={styles.details}
        contentContainerStyle={styles.content}
      >
        {journeysToShow(group).map((journey) => (
          <JourneyCard key={journey.id} group={group} journey={journey} now={now} />
        ))}
        {memberOf(group, myId).sharing === 'on' && <LocationStatus purpose="sharing" />}
        {canSetOut && (
          <Action
            kind={isAsked ? 'outlined' : 'main'}
            icon="navigation-variant"
            onPress={open('OnMyWay')}
          >
            On my way
          </Action>
        )}
        <ErrorNotice error={following.error} />
        <Card flush>
          {group.members.map((member, place) => (
            <MemberRow
              key={member.userId}
              {...{ group, member, place, now, following }}
              isSelected={member.userId === userId}
              onSelect={select}
            />
          ))}
          {parkedCars.map((car) => (
            <Row
              key={car.vehicleId}
              left={<Disc icon="car" tone="neutral" size={40} />}
              title={car.name}
              detail={`Parked ${formatAge(car.at, now)} by ${memberName(memberOf(group, car.driverId))}`}
              right={null}
              onPress={() => select({ vehicleId: car.vehicleId })}
            />
          ))}
          {isOrganizer && group.members.length === 1 && (
            <Row icon="plus" title="Invite your family" onPress={open('Invite')} />
          )}
        </Card>

        <SharingCard group={group} now={now} />
        <Card flush>
          <Row
            icon="map-marker-radius"
            title="Safe Zones"
            detail={countOf(group.zones.length, 'zone')}
            onPress={open('Zones')}
          />
          <Row
            icon="calendar-clock"
            title="Expected arrivals"
            detail={group.expectedArrivals.length > 0 && `${group.expectedArrivals.length} set`}
            onPress={open('ExpectedArrivals')}
          />
          <Row icon="shield-account" title="Rules about you" onPress={open('MyRules')} />
          <Row icon="timeline-clock-outline" title="Timeline" onPress={open('Timeline')} />
          <Row icon="account-multiple" title="Members" onPress={open('Members')} />
        </Card>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  details: { flex: 1 },
  content: { padding: space.l, paddingTop: space.m, gap: space.m },
});
