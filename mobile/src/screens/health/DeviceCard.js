import { useNavigation } from '@react-navigation/native';
import { vehicleName } from '@tracker/shared';
import FoldCard from '../../components/FoldCard';
import Notice, { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import { useAccount } from '../../stores/accountStore';
import { confirm } from '../../stores/feedback';
import { useGarage } from '../../stores/garage';
import { useDevices } from '../../stores/live';
import { formatAge } from '../../wording/time';
import BluetoothNotice from './BluetoothNotice';

export default function DeviceCard({ vehicle, isOwner, now, onPair }) {
  const navigation = useNavigation();
  const { devices } = useAccount();
  const { isConnected, otherVin } = useDevices((state) => state.links[vehicle.id]) ?? {};
  const readiness = useDevices((state) => state.readiness);
  const { vehicles, pair, unpair } = useGarage((state) => state);
  const { run, error } = useAction();
  const { lastSeenAt, firmware } = vehicle.device;
  const heard = lastSeenAt ? `last heard ${formatAge(lastSeenAt, now)}` : 'not heard from yet';

  async function askToUnpair() {
    const message = 'Health alerts and automatic trips stop for this car. Its history is kept.';
    if (await confirm({ title: 'Unpair this device?', message, action: 'Unpair' }))
      await unpair(vehicle.id);
  }

  const newHome =
    otherVin &&
    vehicles.find(({ vin, ownerId }) => vin === otherVin && ownerId === vehicle.ownerId);
  const move = newHome
    ? {
        label: `Pair it with ${vehicleName(newHome)}`,
        onPress: () => run(async () => pair(newHome.id, await devices.pairingOf(vehicle.id))),
      }
    : {
        label: 'Add that car, and pair it there',
        onPress: () => navigation.navigate('VehicleForm', { vin: otherVin }),
      };

  return (
    <>
      {otherVin && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title="The device is in another car"
          action={isOwner && move}
        >
          It reports VIN {otherVin}, so its readings are not counted for this one.
        </Notice>
      )}
      {readiness !== 'unsupported' && (
        <BluetoothNotice readiness={readiness} onRetry={devices.askForAccess} />
      )}
      <FoldCard
        icon={isConnected ? 'bluetooth-connect' : 'bluetooth-off'}
        tone={isConnected ? 'good' : 'neutral'}
        title="Device"
        detail={isConnected ? 'Connected to this phone' : `Not connected to this phone · ${heard}`}
      >
        <Row
          title={vehicle.deviceId}
          detail={`Firmware ${firmware || 'unknown'}. It connects by itself when this phone is near.`}
        />
        {isOwner && (
          <Row
            icon="bluetooth-settings"
            title="Pair Device"
            detail="Use another device for this car"
            onPress={onPair}
          />
        )}
        {isOwner && (
          <Row
            icon="link-off"
            tone="danger"
            title="Unpair"
            right={null}
            onPress={() => run(askToUnpair)}
          />
        )}
      </FoldCard>
      <ErrorNotice error={error} />
    </>
  );
}
