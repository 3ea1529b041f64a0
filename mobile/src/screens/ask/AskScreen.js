import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Choices from '../../components/Choices';
import EmptyState from '../../components/EmptyState';
import IconAction from '../../components/IconAction';
import { openIn } from '../../components/links';
import Loadable from '../../components/Loadable';
import Screen from '../../components/Screen';
import { vehicleOptions } from '../../components/VehicleChoice';
import useRefresh from '../../hooks/useRefresh';
import { useGarage } from '../../stores/garage';
import { space } from '../../theme';
import Conversation from './Conversation';

export default function AskScreen({ navigation, route }) {
  const { vehicles, load } = useGarage((state) => state);
  const request = useRefresh(load);
  // Kept here, it outlasts picking another car.
  const [draft, setDraft] = useState('');
  const vehicle = vehicles?.find(({ id }) => id === route.params?.vehicleId) ?? vehicles?.[0];
  const lights = (
    <IconAction
      icon="car-brake-alert"
      label="Warning-Light Library"
      onPress={() => navigation.navigate('WarningLights')}
    />
  );

  if (!vehicle) {
    const action = {
      label: 'Add a vehicle',
      onPress: () => openIn(navigation, 'Garage', 'VehicleForm', {}),
    };
    return (
      <Screen title="Ask" actions={lights}>
        <Loadable data={vehicles} request={request}>
          {() => (
            <EmptyState
              icon="chat-question"
              title="Which car is it about?"
              message="Add a vehicle, and the answers fit it."
              action={action}
            />
          )}
        </Loadable>
      </Screen>
    );
  }

  return (
    <Screen fixed title="Ask" actions={lights}>
      <View style={styles.vehicles}>
        <Choices
          label="Vehicle"
          isLabelHidden
          scrolls
          options={vehicleOptions(vehicles)}
          value={vehicle.id}
          onChange={(vehicleId) => navigation.setParams({ vehicleId })}
        />
      </View>
      <Conversation key={vehicle.id} {...{ vehicle, draft, setDraft }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  vehicles: { paddingHorizontal: space.l, paddingBottom: space.s },
});
