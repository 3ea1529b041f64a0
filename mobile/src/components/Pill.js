import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../theme';
import Icon from './Icon';
import Quiet from './Quiet';

/** A status: always an icon and a word, never colour alone. */
export default function Pill({ label, tone, icon }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].soft }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Quiet variant="labelLarge" tone={tone}>
        {label}
      </Quiet>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
    paddingLeft: space.s,
    paddingRight: space.m,
    borderRadius: radius.pill,
  },
});
