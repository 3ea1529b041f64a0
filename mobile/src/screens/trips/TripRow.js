import { formatDistance, tripClock, tripMinutes } from '@tracker/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '../../components/Card';
import { Chip } from '../../components/Choices';
import Disc from '../../components/Disc';
import Line from '../../components/Line';
import Row from '../../components/Row';
import { unattended } from '../../services/unattended';
import { useUnits } from '../../stores/profile';
import { useTrips } from '../../stores/trips';
import { space } from '../../theme';
import { formatDay, formatMinutes } from '../../wording/time';
import { CATEGORIES } from '../../wording/trips';

const QUICK_CATEGORIES = ['business', 'personal', 'school'];

export default memo(function TripRow({ trip, carName, onOpen }) {
  const units = useUnits();
  const change = useTrips((state) => state.change);
  const { label, icon } = CATEGORIES[trip.category];
  const isSorted = trip.category !== 'uncategorized';
  const when = trip.isTypedIn
    ? formatDay(trip.date)
    : `${formatDay(trip.date)}, ${tripClock(trip, trip.startAt)}`;
  const details = [
    isSorted && label,
    trip.isTypedIn ? 'typed in' : formatMinutes(tripMinutes(trip)),
    carName,
    trip.isUnsent && 'waiting to sync',
  ];

  return (
    <Card flush style={styles.card}>
      <Row
        testID="trip"
        left={<Disc icon={icon} tone={isSorted ? 'accent' : 'neutral'} size={40} />}
        title={when}
        detail={details.filter(Boolean).join(' · ')}
        right={<Text variant="titleMedium">{formatDistance(trip.distance, units)}</Text>}
        onPress={() => onOpen(trip.id)}
      />
      {!isSorted && (
        <Line wrap style={styles.quick}>
          {QUICK_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORIES[category].label}
              aria-label={`Mark as ${category}`}
              onPress={() => unattended(change(trip, { category }))}
            />
          ))}
        </Line>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.s },
  quick: { paddingHorizontal: space.l, paddingBottom: space.m },
});
