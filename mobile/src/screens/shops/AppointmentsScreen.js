import { isStillToHappen } from '@tracker/shared';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import Screen from '../../components/Screen';
import VehicleSheet from '../../components/VehicleSheet';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import { useAppointments } from '../../stores/appointments';
import { useGarage } from '../../stores/garage';
import AppointmentCard from './AppointmentCard';

export default function AppointmentsScreen({ navigation }) {
  const { appointments, load } = useAppointments((state) => state);
  const request = useRefresh(load);
  const vehicles = useGarage((state) => state.vehicles) ?? [];
  const now = useNow();
  const [isChoosingCar, setChoosingCar] = useState(false);

  function findFor(id) {
    setChoosingCar(false);
    navigation.navigate('FindShop', { id });
  }
  const find = vehicles.length > 0 && {
    label: 'Find a shop',
    onPress: () => (vehicles.length > 1 ? setChoosingCar(true) : findFor(vehicles[0].id)),
  };
  const isAhead = (appointment) => isStillToHappen(appointment, now);

  return (
    <Screen title="Appointments" fab={appointments?.length > 0 && find}>
      <Loadable data={appointments} request={request}>
        {() =>
          appointments.length === 0 ? (
            <EmptyState
              icon="store-clock-outline"
              title="No appointments"
              message="Pick a nearby shop, and ask it for a time."
              action={find}
            />
          ) : (
            [
              ...appointments.filter(isAhead).reverse(),
              ...appointments.filter((each) => !isAhead(each)),
            ].map((appointment) => (
              <AppointmentCard
                key={appointment.id}
                appointment={appointment}
                isAhead={isAhead(appointment)}
              />
            ))
          )
        }
      </Loadable>
      {isChoosingCar && (
        <VehicleSheet
          vehicles={vehicles}
          onChoose={findFor}
          onDismiss={() => setChoosingCar(false)}
        />
      )}
    </Screen>
  );
}
