import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { boundsOf } from './frame';

const MARGIN = 1.35;
const CENTER = { x: 0.5, y: 0.5 };
const MapRef = createContext(null);

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const placeOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

function regionOf(places) {
  const { south, west, north, east } = boundsOf(places);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(170, (north - south) * MARGIN),
    longitudeDelta: Math.min(350, (east - west) * MARGIN),
  };
}

export function MapCanvas({ frame, frameKey, onPress, label, style, children }) {
  const { dark } = useTheme();
  const map = useRef(null);
  const reframe = useEffectEvent(() => map.current?.animateToRegion(regionOf(frame)));
  useEffect(() => {
    reframe();
  }, [frameKey]);

  return (
    <View style={style}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(frame)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={(event) =>
          event.nativeEvent.action !== 'marker-press' && onPress?.(placeOf(event))
        }
      >
        <MapRef value={map}>{children}</MapRef>
      </MapView>
    </View>
  );
}

export const MapPin = ({ place, label, layer = 0, onPress, onDrag, children }) => (
  <Marker
    coordinate={toCoordinate(place)}
    anchor={CENTER}
    zIndex={layer}
    accessibilityLabel={label}
    draggable={Boolean(onDrag)}
    onDragEnd={(event) => onDrag(placeOf(event))}
    onPress={onPress}
  >
    {children}
  </Marker>
);

export const MapCircle = ({ place, radiusM, color, hasEdge = true }) => (
  <Circle
    center={toCoordinate(place)}
    radius={radiusM}
    fillColor={`${color}26`}
    strokeColor={hasEdge ? color : 'transparent'}
    strokeWidth={2}
  />
);

export const MapLine = ({ points, color }) => (
  <Polyline coordinates={points.map(toCoordinate)} strokeColor={color} strokeWidth={4} />
);

export function KeepCentered({ place: { lat, lng } }) {
  const map = useContext(MapRef);
  useEffect(() => {
    map.current?.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [map, lat, lng]);
  return null;
}
