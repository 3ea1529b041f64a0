import Constants from 'expo-constants';
import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { phone } from './phone';

export default function MapView({ ref, children }) {
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey)
    throw new Error('API key not found');
  useImperativeHandle(ref, () => ({ animateToRegion: () => {}, animateCamera: () => {} }));
  phone().drawn.push('map');
  return <View>{children}</View>;
}

export function Marker({ accessibilityLabel, children }) {
  phone().drawn.push(accessibilityLabel);
  return <View>{children}</View>;
}

export const Circle = () => null;
export const Polyline = () => null;
