import { Text } from 'react-native-paper';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import NotificationsPrompt from '../../components/NotificationsPrompt';
import Screen from '../../components/Screen';
import useRefresh from '../../hooks/useRefresh';
import useToday from '../../hooks/useToday';
import { useOwnVehicles } from '../../stores/garage';
import { useReminderList, useReminders } from '../../stores/reminders';
import ReminderRow from './ReminderRow';

export default function RemindersScreen({ navigation }) {
  const list = useReminderList(useToday());
  const request = useRefresh(useReminders((state) => state.load));
  const ownCount = useOwnVehicles().length;
  const add =
    ownCount > 0
      ? { label: 'Add a reminder', onPress: () => navigation.navigate('ReminderForm', {}) }
      : { label: 'First add a vehicle', onPress: () => navigation.navigate('VehicleForm', {}) };
  const isEmpty = !list || list.open.length + list.done.length === 0;

  const card = (reminders) =>
    reminders.length > 0 && (
      <Card flush>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} showsVehicle={ownCount > 1} />
        ))}
      </Card>
    );

  return (
    <Screen title="Reminders" fab={!isEmpty && add}>
      {list?.open.length > 0 && (
        <NotificationsPrompt reason="A reminder will show only while the app is open." />
      )}
      <Loadable data={list} request={request}>
        {({ open, done }) =>
          isEmpty ? (
            <EmptyState
              icon="calendar-check"
              title="No reminders"
              message="Hear of registration, an emission test or a service before it is due."
              action={add}
            />
          ) : (
            <>
              {card(open)}
              {done.length > 0 && (
                <Text role="heading" variant="titleMedium">
                  Recently done
                </Text>
              )}
              {card(done)}
            </>
          )
        }
      </Loadable>
    </Screen>
  );
}
