export const DateTimePickerAndroid = { open: () => {} };

export default function DateTimePicker() {
  return null;
}
