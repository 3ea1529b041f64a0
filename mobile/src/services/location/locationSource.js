import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { isAppActive } from '../platform/appState';

export const LOCATION_TASK = 'location';

export const toFix = ({ timestamp, coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: Math.round(timestamp),
  accuracy: coords.accuracy ?? 0,
  speed: coords.speed >= 0 ? coords.speed : null,
});

// `distanceInterval` must be absent on iOS and 0 on Android, or a parked phone falls silent.
const iosOptions = (mode) => ({
  // Anything coarser than Balanced lets iOS suspend the app.
  accuracy: mode === 'precise' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: mode === 'precise',
});

// Android cannot change its options from the background, so whatever may soon need precision has it.
const androidOptions = (mode) => ({
  ...(mode === 'listening'
    ? { accuracy: Location.Accuracy.Balanced, timeInterval: 60_000 }
    : { accuracy: Location.Accuracy.High, timeInterval: 4000 }),
  distanceInterval: 0,
  foregroundService: {
    notificationTitle: 'Family Tracker is using your location',
    notificationBody:
      mode === 'listening'
        ? 'To stay awake for alerts. No position is sent.'
        : 'For trips, and for the groups that you have not paused.',
  },
});

async function access() {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return { level: 'off', canAsk: foreground.canAskAgain };
  if (!(await Location.hasServicesEnabledAsync()))
    return { level: 'off', canAsk: false, isSwitchedOff: true };
  const background = await Location.getBackgroundPermissionsAsync();
  return {
    level: background.granted ? 'always' : 'whileUsing',
    canAsk: !background.granted && background.canAskAgain,
    isApproximate:
      foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse',
  };
}

/** The phone's position. Its fixes reach the tracker through the one background task. */
export const locationSource = {
  /** `level` is `off`, `whileUsing` or `always`. `canAsk` says whether asking for more can work. */
  access,

  async ask(level) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted && level === 'always') await Location.requestBackgroundPermissionsAsync();
    return access();
  },

  /** `mode` is `off`, `listening` (only to stay awake), `resting` or `precise`. Gives false if it could not start from here. */
  async run(mode) {
    const isRunning = await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK);
    if (mode === 'off') {
      if (isRunning) await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      return true;
    }
    if (Platform.OS === 'android' && !isAppActive()) return isRunning;
    await Location.startLocationUpdatesAsync(
      LOCATION_TASK,
      Platform.OS === 'ios' ? iosOptions(mode) : androidOptions(mode),
    );
    return true;
  },

  // On Android the settings dialog would put the app in the background, which sends an SOS at once.
  currentFix: async () =>
    toFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    ),

  async lastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },

  async batteryLevel() {
    const level = await Battery.getBatteryLevelAsync();
    return level >= 0 ? Math.round(level * 100) / 100 : null;
  },
};
