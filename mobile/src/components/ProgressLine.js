import * as Progress from '@rn-primitives/progress';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../theme';

export default function ProgressLine({ progress, label, tone = 'info' }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(progress * 100);
  // On the web, the library merges styles as objects.
  const track = { ...styles.track, backgroundColor: colors.outlineVariant };
  const done = {
    ...styles.done,
    width: `${Math.max(3, percent)}%`,
    backgroundColor: tones[tone].strong,
  };

  return (
    <Progress.Root value={percent} aria-label={label} style={track}>
      <Progress.Indicator style={done} />
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  done: { flex: 1, borderRadius: radius.pill },
});
