import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../theme';
import Line from './Line';
import Quiet from './Quiet';

/** Figures side by side, each `[label, value]`. One with no value is left out. */
export default function Facts({ facts, variant = 'titleMedium' }) {
  return (
    <Line wrap gap={space.l} style={styles.facts}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Quiet variant="labelMedium">{label}</Quiet>
            <Text variant={variant}>{value}</Text>
          </View>
        ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { flexGrow: 1, flexShrink: 1 },
});
