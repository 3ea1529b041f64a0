import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Lays its children side by side. */
export default function Line({ wrap = false, gap = space.s, style, children }) {
  return <View style={[styles.line, { gap }, wrap && styles.wrap, style]}>{children}</View>;
}

export const Grow = ({ children }) => <View style={styles.grow}>{children}</View>;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, gap: 2 },
});
