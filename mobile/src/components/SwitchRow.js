import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Row from './Row';

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ isOn, onChange, ...row }) {
  const { colors } = useTheme();
  const track = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' }
    : { borderColor: colors.outline };
  const thumb = isOn
    ? { backgroundColor: colors.onPrimary }
    : { backgroundColor: colors.outline, transform: [{ scale: 0.7 }] };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      right={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
