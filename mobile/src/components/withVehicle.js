import { useGarage, useVehicle } from '../stores/garage';
import Gone from './Gone';

/** For screens about the vehicle in `route.params.id`, which can vanish while they are open. */
export default function withVehicle(VehicleScreen) {
  return function WithVehicle(props) {
    const vehicle = useVehicle(props.route.params.id);
    const load = useGarage((state) => state.load);
    return vehicle ? (
      <VehicleScreen key={vehicle.id} vehicle={vehicle} {...props} />
    ) : (
      <Gone thing="vehicle" load={load} />
    );
  };
}
