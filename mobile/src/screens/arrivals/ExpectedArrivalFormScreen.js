import { LATE_AFTER, memberName, newExpectedArrivalSchema, spellSpan } from '@tracker/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import { ChoiceField } from '../../components/Choices';
import DatePicker from '../../components/DatePicker';
import DeleteAction from '../../components/DeleteAction';
import Field from '../../components/Field';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import Submit from '../../components/Submit';
import SwitchRow from '../../components/SwitchRow';
import withGroup from '../../components/withGroup';
import useEditForm from '../../hooks/useEditForm';
import useNewId from '../../hooks/useNewId';
import useToday from '../../hooks/useToday';
import { useGroups } from '../../stores/groups';
import { useMyId } from '../../stores/profile';
import { WEEKDAYS } from '../../wording/time';

const WEEKDAY_CHOICES = WEEKDAYS.map((label, i) => ({ value: i + 1, label }));

export default withGroup(function ExpectedArrivalFormScreen({ route, group }) {
  const [arrival] = useState(() =>
    group.expectedArrivals.find(({ id }) => id === route.params.arrivalId),
  );
  const add = useGroups((state) => state.addExpectedArrival);
  const change = useGroups((state) => state.changeExpectedArrival);
  const remove = useGroups((state) => state.removeExpectedArrival);
  const myId = useMyId();
  const newId = useNewId();
  const today = useToday();
  const destinations = group.zones.filter(({ isDestination }) => isDestination);

  const initial = arrival
    ? { ...arrival, skip: arrival.skip?.to >= today ? arrival.skip : null }
    : {
        ...{
          id: newId,
          time: '08:15',
          weekdays: [1, 2, 3, 4, 5],
          skip: null,
          zoneId: destinations[0]?.id,
        },
        userId: (group.members.findLast(({ userId }) => userId !== myId) ?? group.members[0])
          .userId,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      };
  const form = useEditForm(newExpectedArrivalSchema, initial, (values) =>
    arrival ? change(group.id, arrival.id, values) : add(group.id, values),
  );
  const { time, skip } = useWatch({ control: form.control });

  return (
    <Screen title="Expected Arrival">
      <ChoiceField
        form={form}
        name="userId"
        label="Who"
        options={group.members.map((member) => ({
          value: member.userId,
          label: memberName(member),
        }))}
      />
      <ChoiceField
        form={form}
        name="zoneId"
        label="Where"
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DatePicker
        label="By"
        mode="time"
        value={time}
        onChange={(value) => form.change('time', value)}
      />
      <ChoiceField form={form} name="weekdays" label="On" options={WEEKDAY_CHOICES} />
      <Field
        form={form}
        name="timeZone"
        label="Time zone"
        hint="The time holds when the clocks change."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Card flush>
        <SwitchRow
          title="Skip today, or some days"
          detail="For a day off or a vacation."
          isOn={Boolean(skip)}
          onChange={(isOn) => form.change('skip', isOn ? { from: today, to: today } : null)}
        />
      </Card>
      {skip && (
        <DatePicker
          label="Skip from"
          value={skip.from}
          onChange={(from) => form.change('skip', { ...skip, from })}
        />
      )}
      {skip && (
        <DatePicker
          label="Through"
          value={skip.to}
          onChange={(to) => form.change('skip', { ...skip, to })}
        />
      )}
      {form.formState.errors.skip && (
        <Quiet tone="danger">{form.formState.errors.skip.message}</Quiet>
      )}
      <Quiet>
        They can see this, and are asked at the time. After {spellSpan(LATE_AFTER)} more, those who
        are told of that zone get a late alert.
      </Quiet>
      <Submit form={form} />
      {arrival && (
        <DeleteAction
          title="Delete this expected arrival?"
          message="Nobody will be told if they are late."
          onDelete={() => remove(group.id, arrival.id).then(() => form.leave())}
        >
          Delete expected arrival
        </DeleteAction>
      )}
    </Screen>
  );
});
