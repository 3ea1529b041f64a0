import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import LightSymbol from '../../components/LightSymbol';
import { radius, space } from '../../theme';
import { LIGHT_COLOR_NAMES } from '../../wording/lights';

// Room for the longest word of any name, at the usual text size.
const NARROWEST_CELL = 108;

export default function LightGrid({ lights, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.floor((width - 2 * space.l) / (NARROWEST_CELL * fontScale)));
  // Rounded down, or a row's last cell could wrap.
  const cellWidth = `${Math.floor(1000 / columns) / 10}%`;
  return (
    <View style={styles.grid}>
      {lights.map((light) => (
        <View key={light.id} style={[styles.cell, { width: cellWidth }]}>
          <LightTile light={light} onPress={() => onOpen(light.id)} />
        </View>
      ))}
    </View>
  );
}

/** Unlike a `Card`, it can be tapped all over when a neighbor's long name stretches it. */
function LightTile({ light, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${light.name}, ${LIGHT_COLOR_NAMES[light.color]}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.content}>
        <LightSymbol light={light} />
        <Text variant="labelLarge" style={styles.name}>
          {light.name}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { flexGrow: 1, borderRadius: radius.card },
  content: {
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
  },
  name: { textAlign: 'center' },
});
