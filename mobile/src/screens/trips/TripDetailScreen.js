import { formatDistance, tripChangeSchema, tripClock, tripMinutes } from '@tracker/shared';
import { useTheme } from 'react-native-paper';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import DeleteAction from '../../components/DeleteAction';
import Facts from '../../components/Facts';
import Field from '../../components/Field';
import Loadable from '../../components/Loadable';
import { MapLine, MapPin } from '../../components/map';
import { MapToken } from '../../components/map/MapMarks';
import MapCard from '../../components/MapCard';
import { ErrorNotice } from '../../components/Notice';
import Screen from '../../components/Screen';
import Submit from '../../components/Submit';
import VehicleChoice from '../../components/VehicleChoice';
import useAction from '../../hooks/useAction';
import useEditForm from '../../hooks/useEditForm';
import useRefresh from '../../hooks/useRefresh';
import { useUnits } from '../../stores/profile';
import { useTrip, useTrips } from '../../stores/trips';
import { formatDay, formatMinutes } from '../../wording/time';
import { CATEGORY_CHOICES } from '../../wording/trips';

const noteSchema = tripChangeSchema.pick({ note: true });

export default function TripDetailScreen({ route }) {
  const { id } = route.params;
  const { trip, points } = useTrip(id);
  const loadDetail = useTrips((state) => state.loadDetail);
  const request = useRefresh(() => loadDetail(id));
  return (
    <Screen title={trip ? formatDay(trip.date) : 'Trip'}>
      {!trip?.isTypedIn && (
        <Loadable data={points} request={request}>
          {() => points.length > 0 && <RouteMap points={points} />}
        </Loadable>
      )}
      {trip && <TripDetails trip={trip} />}
    </Screen>
  );
}

function RouteMap({ points }) {
  const { colors } = useTheme();
  return (
    <MapCard label="Route map" frame={points}>
      <MapLine points={points} color={colors.primary} />
      <MapPin place={points[0]} label="Start">
        <MapToken icon="play" />
      </MapPin>
      <MapPin place={points.at(-1)} label="End">
        <MapToken icon="flag-checkered" />
      </MapPin>
    </MapCard>
  );
}

function TripDetails({ trip }) {
  const { change, remove } = useTrips((state) => state);
  const units = useUnits();
  const { run, error } = useAction();
  const form = useEditForm(noteSchema, { note: trip.note ?? '' }, (values) => change(trip, values));

  return (
    <>
      <Card>
        <Facts
          facts={[
            ['Distance', formatDistance(trip.distance, units)],
            [
              'Time',
              trip.isTypedIn
                ? null
                : `${tripClock(trip, trip.startAt)} – ${tripClock(trip, trip.endAt)}`,
            ],
            trip.isTypedIn
              ? ['Recorded', 'Typed in']
              : ['Duration', formatMinutes(tripMinutes(trip))],
          ]}
        />
      </Card>
      <Choices
        label="Category"
        options={CATEGORY_CHOICES}
        value={trip.category}
        onChange={(category) => run(() => change(trip, { category }))}
      />
      <VehicleChoice
        value={trip.vehicleId}
        onChange={(vehicleId) => run(() => change(trip, { vehicleId }))}
      />
      <Field form={form} name="note" label="Note" placeholder="Who it was for, or why" multiline />
      {form.isDirty && <Submit form={form}>Save note</Submit>}
      <ErrorNotice error={error} />
      <DeleteAction
        title="Delete this trip?"
        message="It leaves your mileage log for good."
        onDelete={() => remove(trip).then(() => form.leave())}
      >
        Delete trip
      </DeleteAction>
    </>
  );
}
