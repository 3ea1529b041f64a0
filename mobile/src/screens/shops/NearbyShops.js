import { formatDistance } from '@tracker/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import { MapPin } from '../../components/map';
import { MapToken } from '../../components/map/MapMarks';
import MapCard from '../../components/MapCard';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import useRefresh from '../../hooks/useRefresh';
import { useAppointments } from '../../stores/appointments';
import { useUnits } from '../../stores/profile';

const FRAMED = 6;

export default function NearbyShops({ place, onChoose }) {
  const shopsNear = useAppointments((state) => state.shopsNear);
  const [shops, setShops] = useState(null);
  const request = useRefresh(async () => setShops((await shopsNear(place)).items));
  const units = useUnits();
  const { colors } = useTheme();

  const number = (i) => (
    <View aria-hidden style={[styles.number, { backgroundColor: colors.primary }]}>
      <Text allowFontScaling={false} variant="labelLarge" style={{ color: colors.onPrimary }}>
        {i + 1}
      </Text>
    </View>
  );

  return (
    <Loadable data={shops} request={request}>
      {() =>
        shops.length === 0 ? (
          <EmptyState
            icon="store-off-outline"
            tone="neutral"
            title="No shops are loaded"
            message="Whoever runs your server can import the shops of your area."
          />
        ) : (
          <>
            <MapCard label="Map of the shops" frame={[place, ...shops.slice(0, FRAMED)]}>
              <MapPin place={place} label="You">
                <MapToken icon="account" />
              </MapPin>
              {shops.map((shop, i) => (
                <MapPin
                  key={shop.id}
                  place={shop}
                  label={shop.name}
                  layer={shops.length - i}
                  onPress={() => onChoose(shop)}
                >
                  <MapToken>{number(i)}</MapToken>
                </MapPin>
              ))}
            </MapCard>
            <Card flush>
              {shops.map((shop, i) => (
                <Row
                  key={shop.id}
                  testID="shop"
                  left={number(i)}
                  title={shop.name}
                  detail={[formatDistance(shop.distance, units), shop.address]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => onChoose(shop)}
                />
              ))}
            </Card>
            <Quiet variant="bodySmall">
              Whoever runs your server loaded these. Data from OpenStreetMap is © its contributors,
              under the ODbL.
            </Quiet>
          </>
        )
      }
    </Loadable>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
