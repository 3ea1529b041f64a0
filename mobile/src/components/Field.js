import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import useAnnouncement from '../hooks/useAnnouncement';
import { radius } from '../theme';

export function TextBox({ label, error, hint, style, ...input }) {
  useAnnouncement(error);
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        {...input}
      />
      {Boolean(error || hint) && (
        <HelperText type={error ? 'error' : 'info'} role={error ? 'alert' : undefined}>
          {error || hint}
        </HelperText>
      )}
    </View>
  );
}

/** A form's text field. Its error waits until the field is left, unless it is `eager`. */
export default function Field({ form, name, eager = false, ...box }) {
  const {
    field: { value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control: form.control, name });
  const isErrorDue = eager || fieldState.isTouched || formState.isSubmitted;
  return (
    <TextBox
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isErrorDue && fieldState.error?.message}
      {...box}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
});
