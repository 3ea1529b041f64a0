import { distanceM, shiftBy } from '@tracker/shared';
import { createContext, useContext, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { boundsOf } from './frame';

// A drawing to scale, with no streets: what Android shows when the app has no Google Maps key.

const MARGIN = 1.35;
const PIN_BOX = 160;
const Projection = createContext(null);

function project(places, center, { width, height }) {
  const { south, west, north, east } = boundsOf(places);
  const middle = center ?? { lat: (south + north) / 2, lng: (west + east) / 2 };
  const degree = { lat: distanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 }) };
  degree.lng = degree.lat * Math.cos((middle.lat * Math.PI) / 180);
  const scale =
    Math.min(width / ((east - west) * degree.lng), height / ((north - south) * degree.lat)) /
    MARGIN;
  return {
    scale,
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - middle.lng) * degree.lng * scale,
      y: height / 2 - (lat - middle.lat) * degree.lat * scale,
    }),
    toPlace: (x, y) => shiftBy(middle, (height / 2 - y) / scale, (x - width / 2) / scale),
  };
}

export function MapCanvas({ frame, onPress, label, style, children }) {
  const { map } = useTheme();
  const [size, setSize] = useState(null);
  const [center, setCenter] = useState(null);
  const projection = size && { ...project(frame, center, size), setCenter };
  return (
    <View style={[styles.canvas, { backgroundColor: map.land }, style]}>
      <Pressable
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onPress={({ nativeEvent }) =>
          onPress?.(projection.toPlace(nativeEvent.locationX, nativeEvent.locationY))
        }
      />
      {projection && <Projection value={projection}>{children}</Projection>}
    </View>
  );
}

export function MapPin({ place, label, layer = 0, onPress, children }) {
  const { x, y } = useContext(Projection).toPoint(place);
  return (
    <View style={[styles.pin, { left: x - PIN_BOX / 2, top: y - PIN_BOX / 2, zIndex: layer }]}>
      <Pressable aria-label={label} disabled={!onPress} onPress={onPress}>
        {children}
      </Pressable>
    </View>
  );
}

const Layer = ({ children }) => (
  <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
    <Svg width="100%" height="100%">
      {children}
    </Svg>
  </View>
);

export function MapCircle({ place, radiusM, color, hasEdge = true }) {
  const { toPoint, scale } = useContext(Projection);
  const { x, y } = toPoint(place);
  return (
    <Layer>
      <Circle
        cx={x}
        cy={y}
        r={radiusM * scale}
        fill={color}
        fillOpacity={0.15}
        stroke={color}
        strokeWidth={hasEdge ? 2 : 0}
      />
    </Layer>
  );
}

export function MapLine({ points, color }) {
  const { toPoint } = useContext(Projection);
  return (
    <Layer>
      <Polyline
        points={points
          .map(toPoint)
          .map(({ x, y }) => `${x},${y}`)
          .join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={4}
      />
    </Layer>
  );
}

export function KeepCentered({ place: { lat, lng } }) {
  const { setCenter } = useContext(Projection);
  useEffect(() => {
    setCenter({ lat, lng });
    return () => setCenter(null);
  }, [setCenter, lat, lng]);
  return null;
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN_BOX,
    height: PIN_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
