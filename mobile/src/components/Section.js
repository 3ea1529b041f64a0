import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Quiet from './Quiet';

export default function Section({ title, children }) {
  return (
    <View>
      <Quiet variant="labelLarge">{title}</Quiet>
      <Text variant="bodyLarge">{children}</Text>
    </View>
  );
}
