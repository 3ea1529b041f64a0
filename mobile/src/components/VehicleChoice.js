import { vehicleName } from '@tracker/shared';
import { useGarage } from '../stores/garage';
import Choices from './Choices';

export default function VehicleChoice({ value, onChange }) {
  const vehicles = useGarage((state) => state.vehicles);
  if (!vehicles?.length) return null;
  const options = [
    ...vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) })),
    { value: null, label: 'None' },
  ];
  return <Choices label="Vehicle" options={options} value={value ?? null} onChange={onChange} />;
}
