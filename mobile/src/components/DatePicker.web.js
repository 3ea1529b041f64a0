import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../theme';
import { formatDay } from '../wording/time';
import Line from './Line';
import Quiet from './Quiet';

const HINTS = { date: 'Give a whole date, with a four-digit year.', time: 'Give a whole time.' };

/** While what is typed is not a date that can be used, the value is empty, which no form accepts. */
export default function DatePicker({
  label,
  mode = 'date',
  value,
  onChange,
  min = '1950-01-01',
  max,
}) {
  const { colors, dark, fonts } = useTheme();
  const [problem, setProblem] = useState(null);
  const style = {
    height: TOUCH_TARGET,
    padding: `0 ${space.m}px`,
    font: `16px ${fonts.bodyLarge.fontFamily}`,
    color: colors.onSurface,
    background: 'transparent',
    colorScheme: dark ? 'dark' : 'light',
    border: `1px solid ${problem ? colors.error : colors.outline}`,
    borderRadius: radius.control,
  };

  function take({ target }) {
    const isUsable = target.value && target.validity.valid;
    if (isUsable) setProblem(null);
    onChange(isUsable ? target.value : '');
  }

  function explain({ target }) {
    if (value) return;
    if (target.validity.rangeOverflow) setProblem(`That is after ${formatDay(max).toLowerCase()}.`);
    else setProblem(target.value >= '1950' ? 'That day has passed.' : HINTS[mode]);
  }

  return (
    <>
      <Line wrap style={styles.line}>
        <Text variant="bodyLarge">{label}</Text>
        <input
          type={mode}
          aria-label={label}
          defaultValue={value}
          min={mode === 'date' ? min : undefined}
          max={max}
          onChange={take}
          onBlur={explain}
          style={style}
        />
      </Line>
      {problem && (
        <Quiet role="alert" tone="danger">
          {problem}
        </Quiet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between' },
});
