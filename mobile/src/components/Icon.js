import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';
// The icons load their font through this module.
import 'expo-font';

/** Icons only ever accompany words, so screen readers skip them. */
export const paperIcon = ({ name, size, color }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
);

export default function Icon({ name, size = 22, tone = 'neutral', color }) {
  const { tones } = useTheme();
  return paperIcon({ name, size, color: color ?? tones[tone].strong });
}
