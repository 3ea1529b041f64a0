import { useNavigation } from '@react-navigation/native';
import FoldCard from '../../components/FoldCard';
import Row from '../../components/Row';
import useToday from '../../hooks/useToday';
import { useReminderList } from '../../stores/reminders';
import { pressingReminders } from '../../wording/reminders';
import RecordRow from './RecordRow';
import ReminderRow from './ReminderRow';
import useVehicleRecords from './useVehicleRecords';

const RECORDS_SHOWN = 3;

/** A vehicle's reminders and latest records, for its owner. */
export default function UpkeepCards({ vehicle }) {
  const navigation = useNavigation();
  const reminders = useReminderList(useToday(), vehicle.id)?.open;
  const records = useVehicleRecords(vehicle).list?.items;
  const pressing = pressingReminders(reminders);
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <>
      <FoldCard
        icon="calendar-check"
        title="Reminders"
        {...pressing}
        count={reminders?.length}
        startsOpen={Boolean(pressing)}
        add={{ label: 'Add a reminder', onPress: open('ReminderForm', { vehicleId: vehicle.id }) }}
      >
        {reminders?.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </FoldCard>
      <FoldCard
        icon="clipboard-text-outline"
        title="Maintenance records"
        count={records?.length}
        add={{ label: 'Add a record', onPress: open('RecordForm', { id: vehicle.id }) }}
      >
        {records?.slice(0, RECORDS_SHOWN).map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
        <Row
          icon="format-list-bulleted"
          title="All records, and export"
          onPress={open('Records', { id: vehicle.id })}
        />
      </FoldCard>
    </>
  );
}
