import { vehicleName } from '@tracker/shared';
import { useGarage } from '../stores/garage';
import Choices from './Choices';

export const vehicleOptions = (vehicles) =>
  vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) }));

export default function VehicleChoice({ value, onChange }) {
  const vehicles = useGarage((state) => state.vehicles);
  if (!vehicles?.length) return null;
  const options = [...vehicleOptions(vehicles), { value: null, label: 'None' }];
  return <Choices label="Vehicle" options={options} value={value ?? null} onChange={onChange} />;
}
