import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as nativeMap from './nativeMap';
import * as sketchMap from './sketchMap';

// Without a Google key, Android crashes on mounting a map.
const kit =
  Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey
    ? sketchMap
    : nativeMap;

/**
 * `MapCanvas` shows the places in `frame`, again whenever `frameKey` changes, and reports taps to
 * `onPress`. Inside it go `MapPin` (any view, centred on a `place`), `MapCircle`, `MapLine`, and
 * `KeepCentered`, which holds a moving place in the middle.
 */
export const { MapCanvas, MapPin, MapCircle, MapLine, KeepCentered } = kit;
