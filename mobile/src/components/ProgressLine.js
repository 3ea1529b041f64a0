import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../theme';

export default function ProgressLine({ progress, label, tone = 'info' }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.done,
          { width: `${Math.max(3, percent)}%`, backgroundColor: tones[tone].strong },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  done: { flex: 1, borderRadius: radius.pill },
});
