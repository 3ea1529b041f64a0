import { useNavigation } from '@react-navigation/native';
import { formatDollars, formatOdometer } from '@tracker/shared';
import { Text } from 'react-native-paper';
import Row from '../../components/Row';
import { useUnits } from '../../stores/profile';
import { formatDay } from '../../wording/time';

export default function RecordRow({ record }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { id, vehicleId, date, service, odometer, cost, shopName, isUnsent } = record;
  const details = [
    formatDay(date),
    odometer != null && formatOdometer(odometer, units),
    shopName,
    isUnsent && 'waiting to sync',
  ];

  return (
    <Row
      testID="record"
      title={service}
      detail={details.filter(Boolean).join(' · ')}
      right={cost != null && <Text variant="titleMedium">{formatDollars(cost)}</Text>}
      onPress={() => navigation.navigate('RecordForm', { id: vehicleId, recordId: id })}
    />
  );
}
