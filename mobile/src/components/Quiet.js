import { Text, useTheme } from 'react-native-paper';

/** Secondary text. */
export default function Quiet({ variant = 'bodyMedium', tone = 'neutral', style, ...props }) {
  const { tones } = useTheme();
  return <Text variant={variant} style={[{ color: tones[tone].strong }, style]} {...props} />;
}
