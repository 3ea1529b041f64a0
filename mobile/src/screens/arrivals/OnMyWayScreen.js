import {
  distanceToZoneM,
  formatDistance,
  LATE_AFTER,
  MINUTE,
  spellSpan,
  toIso,
} from '@tracker/shared';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Disc from '../../components/Disc';
import LocationStatus from '../../components/LocationStatus';
import { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withGroup from '../../components/withGroup';
import useAction from '../../hooks/useAction';
import useNewId from '../../hooks/useNewId';
import useNow from '../../hooks/useNow';
import { useGroups, usePin } from '../../stores/groups';
import { useMyId, useUnits } from '../../stores/profile';
import { formatClock, formatMinutes } from '../../wording/time';

const TIMES = [
  { value: null, label: 'Best guess' },
  ...[15, 30, 45, 60, 120].map((value) => ({
    value,
    label: formatMinutes(value).replace(' 0 min', ''),
  })),
];
const UNKNOWN_DISTANCE_MINUTES = 30;

// As the crow flies, town driving makes about 30 km/h and the open road 70. Parking takes time too.
function guessMinutes(distanceKm) {
  const driving = 2 * Math.min(distanceKm, 15) + (Math.max(0, distanceKm - 15) * 60) / 70;
  return Math.min(23 * 60, 5 * Math.ceil((driving + 8) / 5));
}

export default withGroup(function OnMyWayScreen({ navigation, group }) {
  const startJourney = useGroups((state) => state.startJourney);
  const pin = usePin(group.id, useMyId());
  const units = useUnits();
  const now = useNow();
  const id = useNewId();
  const [chosenMinutes, setChosenMinutes] = useState(null);
  const { run, busy, error } = useAction();

  function destination(zone) {
    const distanceKm = pin && distanceToZoneM(zone, pin) / 1000;
    const minutes = chosenMinutes ?? (pin ? guessMinutes(distanceKm) : UNKNOWN_DISTANCE_MINUTES);
    const start = () =>
      startJourney({ id, zoneId: zone.id, expectBy: toIso(Date.now() + minutes * MINUTE) }).then(
        navigation.goBack,
      );
    const away =
      pin && (distanceKm === 0 ? 'you are there now' : `${formatDistance(distanceKm, units)} away`);
    return (
      <Row
        key={zone.id}
        left={<Disc icon="flag-checkered" size={40} />}
        title={zone.name}
        detail={[`By ${formatClock(now + minutes * MINUTE)}`, away].filter(Boolean).join(' · ')}
        right={busy === zone.id ? <ActivityIndicator aria-label="Starting" /> : undefined}
        disabled={Boolean(busy)}
        onPress={() => run(start, zone.id)}
      />
    );
  }

  return (
    <Screen title="On my way">
      <LocationStatus purpose="sharing" />
      <ErrorNotice error={error} />
      <Card flush>{group.zones.filter(({ isDestination }) => isDestination).map(destination)}</Card>
      <Choices label="How long" options={TIMES} value={chosenMinutes} onChange={setChosenMinutes} />
      <Quiet>
        Your group is told when you arrive. If you are not there in time you are asked first, and
        they are told {spellSpan(LATE_AFTER)} later, even if your phone has died.
      </Quiet>
    </Screen>
  );
});
