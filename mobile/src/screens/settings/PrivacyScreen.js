import { privacySections } from '@tracker/shared';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {privacySections.map(({ title, body }) => (
        <View key={title}>
          <Text role="heading" variant="titleMedium">
            {title}
          </Text>
          <Quiet variant="bodyLarge">{body}</Quiet>
        </View>
      ))}
    </Screen>
  );
}
