import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A person's initial. `place` is their position in the group, which gives them their colour. */
export default function Avatar({ name, place, size = 40, isFaded = false }) {
  const { colors, people } = useTheme();
  const colour = place == null ? colors.primary : people[place % people.length];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: isFaded ? colors.onSurfaceVariant : colour,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.45, color: colors.background }]}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontWeight: '700' },
});
