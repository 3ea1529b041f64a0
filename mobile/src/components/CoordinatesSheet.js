import { readTypedPlace } from '@tracker/shared';
import { useState } from 'react';
import { TextBox } from './Field';
import Sheet from './Sheet';

export default function CoordinatesSheet({ onChoose, onDismiss }) {
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);
  const submit = () => (readTypedPlace(typed) ? onChoose(readTypedPlace(typed)) : setRefused(true));
  const example = 'Latitude first, like 40.7128, -74.006, or a map link that holds them.';
  return (
    <Sheet
      title="Paste coordinates"
      onDismiss={onDismiss}
      action={{ label: 'Use', onPress: submit }}
    >
      <TextBox
        label="Coordinates"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        hint={example}
        error={isRefused && `No place found in that. ${example}`}
        maxLength={2000}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
