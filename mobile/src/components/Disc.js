import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from './Icon';

/** An icon on a tinted circle. */
export default function Disc({ icon, tone = 'accent', size = 44 }) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].soft },
      ]}
    >
      <Icon name={icon} size={size * 0.55} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
