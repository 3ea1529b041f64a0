import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '../theme';
import Icon from './Icon';
import Line from './Line';
import Quiet from './Quiet';

// Paper's chip is 32 points high, too small for a thumb.
export function Chip({ label, icon, isSelected, role = 'button', onPress, ...props }) {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const look = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outline };
  const mark = icon ?? (isSelected && 'check');
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, look]}
      {...props}
    >
      <Line gap={6}>
        {mark && <Icon name={mark} size={18} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </Line>
    </TouchableRipple>
  );
}

/** Chips for `options` of `{value, label}`. If `value` is an array, any number can be picked. */
export default function Choices({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  scrolls = false,
  error,
}) {
  const isMany = Array.isArray(value);
  const scroller = useRef(null);
  const bringIntoView = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - space.xl, animated: false });
  const chips = options.map((option) => {
    const isSelected = isMany ? value.includes(option.value) : value === option.value;
    const toggled = () =>
      isSelected ? value.filter((other) => other !== option.value) : [...value, option.value];
    return (
      <Chip
        key={`${option.value} ${scrolls && isSelected}`}
        onLayout={scrolls && isSelected ? bringIntoView : undefined}
        role={isMany ? 'checkbox' : 'radio'}
        label={option.label}
        isSelected={isSelected}
        onPress={() => onChange(isMany ? toggled() : option.value)}
      />
    );
  });
  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {!isLabelHidden && <Text variant="titleSmall">{label}</Text>}
      {scrolls ? (
        <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
          <Line>{chips}</Line>
        </ScrollView>
      ) : (
        <Line wrap>{chips}</Line>
      )}
      {error && <Quiet tone="danger">{error}</Quiet>}
    </View>
  );
}

export function ChoiceField({ form, name, ...choices }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Choices value={value} onChange={onChange} error={fieldState.error?.message} {...choices} />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  chip: {
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
