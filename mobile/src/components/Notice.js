import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import useAnnouncement from '../hooks/useAnnouncement';
import { space } from '../theme';
import Action from './Action';
import Card from './Card';
import Icon from './Icon';
import Line, { Grow } from './Line';

/** A message in the flow of a screen, with what to do about it as `action`: `{label, onPress}`. */
export default function Notice({ tone = 'info', icon = 'information', title, action, children }) {
  return (
    <Card tone={tone}>
      <View role={tone === 'danger' ? 'alert' : undefined}>
        <Line gap={space.m} style={styles.line}>
          <Icon name={icon} tone={tone} />
          <Grow>
            {title && <Text variant="titleSmall">{title}</Text>}
            <Text variant="bodyMedium">{children}</Text>
          </Grow>
        </Line>
      </View>
      {action && (
        <Action busy={action.busy} onPress={action.onPress}>
          {action.label}
        </Action>
      )}
    </Card>
  );
}

export function ErrorNotice({ error, action }) {
  useAnnouncement(error?.message);
  if (!error) return null;
  return (
    <Notice tone="danger" icon="alert-circle" action={action}>
      {error.message}
    </Notice>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
