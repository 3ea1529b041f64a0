import { isAdvertisedNameOf, vehicleName } from '@tracker/shared';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import withVehicle from '../../components/withVehicle';
import useAction from '../../hooks/useAction';
import { useAccount } from '../../stores/accountStore';
import { confirm, showToast } from '../../stores/feedback';
import { useGarage } from '../../stores/garage';
import BluetoothNotice from './BluetoothNotice';

export default withVehicle(function PairDeviceScreen({ navigation, vehicle }) {
  const { devices } = useAccount();
  const { vehicles, pair } = useGarage((state) => state);
  const [attempt, setAttempt] = useState(null);
  const [found, setFound] = useState({});
  const [searchError, setSearchError] = useState(null);
  const { run, busy, error } = useAction();
  const isSearching = attempt?.readiness === 'ready' && !searchError;

  useEffect(() => {
    if (attempt?.readiness !== 'ready') return undefined;
    const search = new AbortController();
    devices
      .search(
        (device) =>
          setFound((known) =>
            known[device.address] ? known : { ...known, [device.address]: device },
          ),
        search.signal,
      )
      .catch(() =>
        setSearchError(new Error('The search stopped. Check that Bluetooth and location are on.')),
      );
    return () => search.abort();
  }, [attempt, devices]);

  const start = () =>
    run(async () => {
      setSearchError(null);
      setAttempt({ readiness: await devices.askForAccess() });
    });

  const pairedWith = (device) =>
    vehicles.find(({ deviceId }) => deviceId && isAdvertisedNameOf(deviceId, device.name));

  async function choose(device) {
    const other = pairedWith(device);
    const isMove = other && other.id !== vehicle.id;
    if (
      isMove &&
      !(await confirm({
        title: 'Move this device?',
        message: `${vehicleName(other)} will have no device.`,
        action: 'Move it',
      }))
    )
      return;
    await pair(vehicle.id, await devices.identify(device));
    showToast(`Paired with ${vehicleName(vehicle)}.`);
    navigation.goBack();
  }

  return (
    <Screen title="Pair Device">
      {!attempt && (
        <EmptyState
          icon="bluetooth-connect"
          title="Plug it in first"
          message="The port is under the dashboard, near the steering wheel. Switch the ignition on. The phone will then ask for Bluetooth, which is how the device sends its readings."
          action={{ label: 'Find my device', onPress: start, busy }}
        />
      )}
      <BluetoothNotice readiness={attempt?.readiness} onRetry={start} />
      <ErrorNotice error={searchError} action={{ label: 'Search again', onPress: start }} />
      <ErrorNotice error={error} />
      {isSearching && (
        <Card flush>
          {Object.values(found).map((device) => (
            <Row
              key={device.address}
              icon="car-connected"
              title={device.name}
              detail={pairedWith(device) && `Paired with ${vehicleName(pairedWith(device))}`}
              right={
                busy === device.address ? <ActivityIndicator aria-label="Pairing" /> : undefined
              }
              disabled={Boolean(busy)}
              onPress={() => run(() => choose(device), device.address)}
            />
          ))}
          <Row
            left={<ActivityIndicator aria-label="Searching" />}
            title="Looking for devices"
            detail="Not listed? Stay by the car, and check that no other phone is connected to it."
          />
        </Card>
      )}
    </Screen>
  );
});
