import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { space } from '../theme';
import Action from './Action';

/** A dialog. It is drawn outside the account's context, so its children take data as props. */
export default function Sheet({ title, onDismiss, dismissLabel = 'Cancel', action, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Action kind="plain" onPress={onDismiss}>
            {dismissLabel}
          </Action>
          {action && (
            <Action
              kind={action.kind ?? 'plain'}
              onPress={action.onPress}
              disabled={action.disabled}
            >
              {action.label}
            </Action>
          )}
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: space.l },
  content: { paddingHorizontal: space.xl, paddingBottom: space.s, gap: space.m },
  actions: { flexWrap: 'wrap', paddingBottom: space.m },
});
