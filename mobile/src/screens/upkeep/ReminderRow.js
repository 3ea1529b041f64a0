import { useNavigation } from '@react-navigation/native';
import { formatDue, nextDue, odometerFormSchema, vehicleName } from '@tracker/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Field from '../../components/Field';
import IconAction from '../../components/IconAction';
import Line, { Grow } from '../../components/Line';
import { ErrorNotice } from '../../components/Notice';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import useAction from '../../hooks/useAction';
import useSchemaForm from '../../hooks/useSchemaForm';
import useToday from '../../hooks/useToday';
import { showToast } from '../../stores/feedback';
import { useGarage } from '../../stores/garage';
import { useUnits } from '../../stores/profile';
import { useReminders } from '../../stores/reminders';
import { space } from '../../theme';
import { toTypedDistance } from '../../wording/odometer';
import { REMINDER_LOOKS, REMINDER_STATES } from '../../wording/reminders';
import { formatDay } from '../../wording/time';
import { confirmOdometer } from './confirmOdometer';

export default function ReminderRow({ reminder, showsVehicle = false }) {
  const navigation = useNavigation();
  const markDone = useReminders((state) => state.markDone);
  const changeVehicle = useGarage((state) => state.change);
  const units = useUnits();
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const { run, busy, error } = useAction();
  const { id, title, type, state, doneOn, vehicle } = reminder;

  async function finish(odometer = vehicle.odometer) {
    await markDone(id, { date: today, odometer });
    if (!vehicle.deviceId && odometer > vehicle.odometer)
      await changeVehicle(vehicle.id, { odometer });
    const next = nextDue(reminder, { date: today, odometer });
    showToast(next ? `Done. Next due by ${formatDue(next, units)}.` : `${title} is done.`);
  }

  const when = doneOn ? formatDay(doneOn) : formatDue(reminder, units);
  const kind = REMINDER_LOOKS[type].label;
  return (
    <>
      <Line gap={0} style={styles.line}>
        <Grow>
          <Row
            testID="reminder"
            icon={REMINDER_LOOKS[type].icon}
            title={title}
            detail={[showsVehicle && vehicleName(vehicle), kind !== title && kind, when]
              .filter(Boolean)
              .join(' · ')}
            right={null}
            onPress={() => navigation.navigate('ReminderForm', { reminderId: id })}
          >
            <Line>
              <Pill {...REMINDER_STATES[state]} />
            </Line>
          </Row>
        </Grow>
        {!doneOn && (
          <IconAction
            icon="check"
            mode="outlined"
            label={`Mark ${title} done`}
            loading={Boolean(busy)}
            disabled={Boolean(busy)}
            onPress={() => (reminder.intervalKm ? setAsking(true) : run(finish))}
          />
        )}
      </Line>
      <ErrorNotice error={error} />
      {isAsking && (
        <OdometerSheet
          {...{ vehicle, units }}
          onGiven={finish}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

function OdometerSheet({ vehicle, units, onGiven, onDismiss }) {
  const form = useSchemaForm(
    odometerFormSchema(units),
    { odometer: toTypedDistance(vehicle.odometer, units) },
    async ({ odometer }) => {
      await confirmOdometer(odometer, vehicle, units);
      await onGiven(odometer);
      onDismiss();
    },
  );
  return (
    <Sheet
      title="Done at what mileage?"
      onDismiss={onDismiss}
      action={{ label: 'Mark done', onPress: form.submit, disabled: form.isSubmitting }}
    >
      <Field
        form={form}
        name="odometer"
        label={`Odometer (${units})`}
        hint="The next one counts from here."
        inputMode="numeric"
      />
      <ErrorNotice error={form.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingRight: space.m },
});
