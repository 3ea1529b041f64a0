import { AppState } from 'react-native';

/** Whether the app is on screen. In a browser, that is whether its tab is visible. */
export const isAppActive = () => AppState.currentState === 'active';

export function onAppActive(listener) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
