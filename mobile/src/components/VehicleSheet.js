import { vehicleName } from '@tracker/shared';
import Action from './Action';
import Sheet from './Sheet';

export default function VehicleSheet({ vehicles, onChoose, onDismiss, children }) {
  return (
    <Sheet title="Which vehicle?" onDismiss={onDismiss}>
      {vehicles.map((vehicle) => (
        <Action key={vehicle.id} onPress={() => onChoose(vehicle.id)}>
          {vehicleName(vehicle)}
        </Action>
      ))}
      {children}
    </Sheet>
  );
}
