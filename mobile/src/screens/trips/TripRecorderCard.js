import { useNavigation } from '@react-navigation/native';
import {
  DEVICE_TRIP_ENDS_AFTER,
  formatDistance,
  isOwnTrip,
  MINUTE,
  SHORTEST_TRIP_KM,
  spellSpan,
  vehicleName,
} from '@tracker/shared';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import LocationStatus from '../../components/LocationStatus';
import { ErrorNotice } from '../../components/Notice';
import VehicleSheet from '../../components/VehicleSheet';
import useAction from '../../hooks/useAction';
import useNow from '../../hooks/useNow';
import { useAccount } from '../../stores/accountStore';
import { showToast } from '../../stores/feedback';
import { useGarage } from '../../stores/garage';
import { useTracker } from '../../stores/live';
import { useUnits } from '../../stores/profile';
import { formatMinutes } from '../../wording/time';

export default function TripRecorderCard() {
  const navigation = useNavigation();
  const { tracker } = useAccount();
  const { trip, distanceKm, access } = useTracker((state) => state);
  const vehicles = useGarage((state) => state.vehicles) ?? [];
  const units = useUnits();
  const now = useNow();
  const [isChoosingCar, setChoosingCar] = useState(false);
  const { run, busy, error } = useAction();

  function start(vehicleId) {
    setChoosingCar(false);
    run(() => tracker.startTrip(vehicleId));
  }

  function askToStart() {
    if (access.level === 'off' || access.isApproximate)
      navigation.navigate('LocationAccess', { purpose: 'trips' });
    else if (vehicles.length > 1) setChoosingCar(true);
    else start(vehicles[0]?.id);
  }

  async function stop() {
    const ended = await tracker.stopTrip();
    if (!ended) return;
    showToast(
      ended.isSaved
        ? `Trip saved: ${formatDistance(ended.distanceKm, units)}.`
        : `Not saved: trips under ${formatDistance(SHORTEST_TRIP_KM, units)} are too short.`,
    );
  }

  const car = vehicles.find(({ id }) => id === trip?.vehicleId);
  const needsLocation = trip || vehicles.some(({ deviceId }) => deviceId);
  return (
    <>
      {needsLocation && <LocationStatus purpose="trips" />}
      {isOwnTrip(trip) ? (
        <Card tone="accent">
          <Text variant="titleMedium">{statusOf(trip)}</Text>
          <Facts
            variant="headlineSmall"
            facts={[
              ['Distance', formatDistance(distanceKm, units)],
              [
                'Time',
                formatMinutes(
                  Math.max(0, Math.floor(((trip.ignitionOffAt ?? now) - trip.startAt) / MINUTE)),
                ),
              ],
            ]}
          />
          {car && <Text variant="bodyMedium">In {vehicleName(car)}</Text>}
          <Action kind="main" icon="stop" busy={busy} onPress={() => run(stop)}>
            Stop trip
          </Action>
        </Card>
      ) : (
        <Action kind="main" icon="play" busy={busy} onPress={askToStart}>
          Start trip
        </Action>
      )}
      <ErrorNotice error={error} />
      {isChoosingCar && (
        <VehicleSheet vehicles={vehicles} onChoose={start} onDismiss={() => setChoosingCar(false)}>
          <Action onPress={() => start(null)}>None of these</Action>
        </VehicleSheet>
      )}
    </>
  );
}

function statusOf({ ignitionOffAt, isAsked, anchor }) {
  if (ignitionOffAt) return `Ignition off. The trip ends in ${spellSpan(DEVICE_TRIP_ENDS_AFTER)}.`;
  if (isAsked) return 'You have not moved for a while. Is the trip over?';
  return anchor ? 'Recording' : 'Waiting for a good GPS fix';
}
