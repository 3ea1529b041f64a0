import { divIcon } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  Circle,
  MapContainer,
  Marker,
  Pane,
  Polygon,
  Polyline,
  ScaleControl,
  TileLayer,
  useMap,
  useMapEvents,
} from 'react-leaflet';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useProfile, useUnits } from '../../stores/profile';
import { boundsOf } from './frame';
import './leafletMap.css';

const FIT = { padding: [36, 36], animate: false };

function boxOf(places) {
  const { south, west, north, east } = boundsOf(places);
  return [
    [south, west],
    [north, east],
  ];
}

export function MapCanvas({ frame, frameKey, onPress, label, style, children }) {
  const { map: colors } = useTheme();
  const tiles = useProfile((state) => state.serverInfo.tiles);
  const town = useProfile((state) => state.town);
  const isMetric = useUnits() === 'km';
  return (
    <View role="group" aria-label={label} style={[{ backgroundColor: colors.land }, style]}>
      {/* With `keyboard`, a press focuses the map and scrolls the page from under a drag. */}
      <MapContainer
        keyboard={false}
        bounds={boxOf(frame)}
        zoomControl={false}
        zoomSnap={0.25}
        maxZoom={19}
        attributionControl={Boolean(tiles)}
        className={tiles ? 'map' : 'map map-bare'}
      >
        {tiles && <TileLayer url={tiles.url} attribution={tiles.credit} maxZoom={19} />}
        {town && <Town town={town} colors={colors} />}
        <ScaleControl metric={isMetric} imperial={!isMetric} />
        <Behaviour frame={frame} frameKey={frameKey} onPress={onPress} />
        {children}
      </MapContainer>
    </View>
  );
}

function Behaviour({ frame, frameKey, onPress }) {
  const map = useMapEvents({ click: ({ latlng }) => onPress?.({ ...latlng.wrap() }) });
  const reframe = useEffectEvent(() => map.invalidateSize().fitBounds(boxOf(frame), FIT));
  useEffect(() => {
    reframe();
  }, [frameKey]);

  // Leaflet does not notice its box changing, and a screen that is not on top has no size at all.
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const hadNoSize = map.getSize().y === 0;
      if (contentRect.height > 0) (hadNoSize ? reframe : () => map.invalidateSize())();
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  return null;
}

const Town = memo(function Town({ town, colors }) {
  const streets = (isMain) =>
    town.streets.filter((street) => street.isMain === isMain).map(({ points }) => points);
  return (
    <Pane name="town" style={{ zIndex: 250 }}>
      <Polygon
        positions={town.parks.map((park) => [park])}
        interactive={false}
        pathOptions={{ stroke: false, fillColor: colors.park, fillOpacity: 1 }}
      />
      <Polyline
        positions={town.river}
        interactive={false}
        pathOptions={{ color: colors.water, weight: 16 }}
      />
      <Polyline
        positions={streets(false)}
        interactive={false}
        pathOptions={{ color: colors.street, weight: 3 }}
      />
      <Polyline
        positions={streets(true)}
        interactive={false}
        pathOptions={{ color: colors.mainStreet, weight: 6 }}
      />
    </Pane>
  );
});

export function MapPin({ place, label, layer = 0, onPress, onDrag, children }) {
  // React draws into the marker, so names stay text and never become HTML.
  const [{ element, icon }] = useState(() => {
    const html = Object.assign(document.createElement('div'), { className: 'map-pin' });
    return { element: html, icon: divIcon({ html, className: '', iconSize: [0, 0] }) };
  });
  const eventHandlers = {
    click: () => onPress?.(),
    dragend: ({ target }) => onDrag({ ...target.getLatLng().wrap() }),
  };
  return (
    <>
      <Marker
        position={place}
        icon={icon}
        title={label}
        zIndexOffset={layer * 1000}
        keyboard={false}
        interactive={Boolean(onPress || onDrag)}
        draggable={Boolean(onDrag)}
        eventHandlers={eventHandlers}
      />
      {createPortal(children, element)}
    </>
  );
}

export const MapCircle = ({ place, radiusM, color, hasEdge = true }) => (
  <Circle
    center={place}
    radius={radiusM}
    interactive={false}
    pathOptions={{ color, stroke: hasEdge, weight: 2, fillOpacity: 0.15 }}
  />
);

export const MapLine = ({ points, color }) => (
  <Polyline
    positions={points}
    interactive={false}
    pathOptions={{ color, weight: 4, className: 'map-route' }}
  />
);

export function KeepCentered({ place: { lat, lng } }) {
  const map = useMap();
  useEffect(() => {
    map.panTo([lat, lng]);
  }, [map, lat, lng]);
  return null;
}
