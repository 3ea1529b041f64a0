import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Action from '../components/Action';
import Line from '../components/Line';
import Quiet from '../components/Quiet';
import useAction from '../hooks/useAction';
import { useIsStandingBy, useSharingPhoneName, useSignIns } from '../stores/signIns';
import { space } from '../theme';
import { sharingPhoneWords } from '../wording/sharingPhone';

/** Asked once of a phone that signs in while another shares. */
export default function SharingPhoneQuestion() {
  const { isAnswered, decline, shareFromHere } = useSignIns((state) => state);
  const [isStandingBy, name] = [useIsStandingBy(), useSharingPhoneName()];
  const { run, busy, error } = useAction();
  const { tones } = useTheme();
  if (isAnswered || !isStandingBy) return null;

  return (
    <View style={[styles.question, { backgroundColor: tones.info.soft }]}>
      <Text variant="titleSmall">Is this the phone that you carry?</Text>
      <Text variant="bodyMedium">{sharingPhoneWords(name).title}.</Text>
      {error && (
        <Quiet role="alert" tone="danger">
          {error.message}
        </Quiet>
      )}
      <Line wrap>
        <Action busy={busy} onPress={() => run(shareFromHere)}>
          Share from this phone
        </Action>
        <Action kind="plain" onPress={decline}>
          No
        </Action>
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.xs },
});
