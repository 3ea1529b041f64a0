import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../theme';
import Action from './Action';
import Disc from './Disc';
import Quiet from './Quiet';

export default function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <View style={styles.empty}>
      <Disc icon={icon} tone={tone} size={80} />
      <Text variant="titleLarge" style={styles.centered}>
        {title}
      </Text>
      <Quiet variant="bodyLarge" style={styles.centered}>
        {message}
      </Quiet>
      {action && (
        <Action kind="main" onPress={action.onPress} busy={action.busy}>
          {action.label}
        </Action>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  centered: { textAlign: 'center', maxWidth: 320 },
});
