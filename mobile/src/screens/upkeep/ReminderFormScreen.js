import { formatOdometer, reminderFormSchema, RENEWALS } from '@tracker/shared';
import moment from 'moment';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from 'react-native-paper';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import DatePicker from '../../components/DatePicker';
import DeleteAction from '../../components/DeleteAction';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import Submit from '../../components/Submit';
import SwitchRow from '../../components/SwitchRow';
import { vehicleOptions } from '../../components/VehicleChoice';
import useEditForm from '../../hooks/useEditForm';
import useNewId from '../../hooks/useNewId';
import useToday from '../../hooks/useToday';
import { useOwnVehicles } from '../../stores/garage';
import { useUnits } from '../../stores/profile';
import { useReminders } from '../../stores/reminders';
import { toTypedDistance } from '../../wording/odometer';
import { REMINDER_LOOKS } from '../../wording/reminders';
import { toDay } from '../../wording/time';

const TYPE_CHOICES = Object.entries(REMINDER_LOOKS).map(([value, { label }]) => ({ value, label }));

const toForm = ({ type, title, dueDate, dueOdometer, intervalMonths, intervalKm }, units) => ({
  type,
  title,
  dueDate,
  dueOdometer: toTypedDistance(dueOdometer, units),
  intervalMonths: String(intervalMonths ?? ''),
  intervalKm: toTypedDistance(intervalKm, units),
});

export default function ReminderFormScreen({ route }) {
  const { reminders, add, change, remove } = useReminders((state) => state);
  const [reminder] = useState(() => reminders?.find(({ id }) => id === route.params.reminderId));
  const vehicles = useOwnVehicles();
  const [vehicleId, setVehicleId] = useState(
    reminder?.vehicleId ?? route.params.vehicleId ?? vehicles[0]?.id,
  );
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const units = useUnits();
  const newId = useNewId();
  const inAMonth = toDay(moment(useToday()).add(1, 'month'));

  const form = useEditForm(
    reminderFormSchema(units),
    toForm(reminder ?? { type: 'service', title: '', dueDate: inAMonth }, units),
    (values) => (reminder ? change(reminder.id, values) : add({ ...values, id: newId, vehicleId })),
  );
  const { type, title, dueDate } = useWatch({ control: form.control });

  function setType(chosen) {
    const suggestionFor = (each) => (RENEWALS.includes(each) ? REMINDER_LOOKS[each].label : '');
    if (title === suggestionFor(type))
      form.setValue('title', suggestionFor(chosen), { shouldValidate: form.formState.isSubmitted });
    form.change('type', chosen);
  }

  function setDueDate(day) {
    form.change('dueDate', day);
    form.trigger('dueOdometer');
  }

  return (
    <Screen title={reminder ? 'Edit Reminder' : 'New Reminder'}>
      {!reminder && vehicles.length > 1 && (
        <Choices
          label="Vehicle"
          options={vehicleOptions(vehicles)}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
      <Choices label="Type" options={TYPE_CHOICES} value={type} onChange={setType} />
      <Field form={form} name="title" label="Title" placeholder="Oil change" />
      <Card flush>
        <SwitchRow
          title="Due on a date"
          isOn={dueDate !== null}
          onChange={(isOn) => setDueDate(isOn ? inAMonth : null)}
        />
      </Card>
      {dueDate !== null && <DatePicker label="Due date" value={dueDate} onChange={setDueDate} />}
      <Field
        form={form}
        name="dueOdometer"
        label={`Due at odometer (${units}${dueDate ? ', optional' : ''})`}
        hint={vehicle && `It is at ${formatOdometer(vehicle.odometer, units)} now.`}
        inputMode="numeric"
      />
      <Text variant="titleSmall">Once done, repeat every (optional)</Text>
      <Field form={form} name="intervalMonths" label="Months" inputMode="numeric" />
      <Field form={form} name="intervalKm" label={`Distance (${units})`} inputMode="numeric" />
      <Submit form={form} />
      {reminder && (
        <DeleteAction
          title="Delete this reminder?"
          message="You will not hear of it again."
          onDelete={() => remove(reminder.id).then(() => form.leave())}
        >
          Delete reminder
        </DeleteAction>
      )}
    </Screen>
  );
}
