import { Text, useTheme } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../theme';
import Line, { Grow } from './Line';

export default function DatePicker({
  label,
  mode = 'date',
  value,
  onChange,
  min = '1950-01-01',
  max,
}) {
  const { colors, dark, fonts } = useTheme();
  const style = {
    height: TOUCH_TARGET,
    padding: `0 ${space.m}px`,
    font: `16px ${fonts.bodyLarge.fontFamily}`,
    color: colors.onSurface,
    background: 'transparent',
    colorScheme: dark ? 'dark' : 'light',
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.control,
  };
  // The input is empty while a date is half typed, and the last whole one stands meanwhile.
  const takeIfWhole = ({ target }) =>
    target.value && target.validity.valid && onChange(target.value);
  return (
    <Line>
      <Grow>
        <Text variant="bodyLarge">{label}</Text>
      </Grow>
      <input
        type={mode}
        aria-label={label}
        defaultValue={value}
        min={mode === 'date' ? min : undefined}
        max={max}
        onChange={takeIfWhole}
        onBlur={({ target }) => (target.value = value)}
        style={style}
      />
    </Line>
  );
}
