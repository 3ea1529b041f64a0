import { Platform } from 'react-native';
import { nativeCalls, phone } from './phone';

export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const state = () => phone().notifications;
const permission = () => ({ granted: state().isAllowed, canAskAgain: true });

export const {
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  getNotificationChannelsAsync,
  getPresentedNotificationsAsync,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  cancelScheduledNotificationAsync,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
} = nativeCalls({
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    // Android 13 shows no prompt until a channel exists.
    state().isAllowed = Platform.OS === 'ios' || state().channels.size > 0;
    return permission();
  },
  // An existing channel keeps the importance that the user gave it.
  setNotificationChannelAsync: (id, channel) =>
    state()
      .channels.set(id, { ...channel, ...state().channels.get(id) })
      .get(id),
  getNotificationChannelsAsync: () =>
    [...state().channels].map(([id, channel]) => ({
      id,
      sound: 'default',
      bypassDnd: false,
      ...channel,
    })),
  getPresentedNotificationsAsync: () =>
    state()
      .shown.filter(({ identifier }) => !state().dismissed.has(identifier))
      .map(({ identifier, ...content }) => ({ request: { identifier, content } })),
  dismissNotificationAsync: (identifier) => state().dismissed.add(identifier),
  scheduleNotificationAsync({ identifier, content, trigger }) {
    if (state().isBroken) throw new Error('Failed to schedule');
    if (Platform.OS === 'android' && !state().channels.has(trigger?.channelId))
      throw new Error('No such channel');
    if (trigger?.date <= Date.now()) throw new Error('The time interval must be greater than 0');
    if (trigger?.date) state().waiting.set(identifier, { ...content, date: trigger.date });
    else state().shown.push({ ...content, identifier, channelId: trigger?.channelId });
  },
  cancelScheduledNotificationAsync: (identifier) => state().waiting.delete(identifier),
  cancelAllScheduledNotificationsAsync: () => state().waiting.clear(),
  dismissAllNotificationsAsync: () => state().shown.splice(0),
});

export const setNotificationHandler = (handler) => (state().handler = handler);
export const getLastNotificationResponse = () => state().lastTap;
export const clearLastNotificationResponse = () => (state().lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  const { tapListeners } = state();
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
