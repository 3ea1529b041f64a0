import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import ProgressLine from '../../components/ProgressLine';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import useAnnouncement from '../../hooks/useAnnouncement';
import { askBeforeClosing } from '../../services/platform/leaving';
import { showToast } from '../../stores/feedback';
import { SOS_COUNTDOWN_SECONDS, useSos } from '../../stores/sos';
import SosReport from './SosReport';

export default function SosScreen({ navigation }) {
  const { secondsLeft, call, outcome, cancel, setInView } = useSos((state) => state);
  const isCounting = secondsLeft !== null;

  useFocusEffect(
    useCallback(() => {
      setInView(true);
      return () => setInView(false);
    }, [setInView]),
  );
  useEffect(() => (isCounting ? askBeforeClosing() : undefined), [isCounting]);

  // A thumb that slides over the screen must not end a call for help.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCounting }), [navigation, isCounting]);
  useAnnouncement(
    isCounting
      ? `Sending an SOS in ${SOS_COUNTDOWN_SECONDS} seconds. Go back to cancel.`
      : outcome && 'The SOS has reached your server.',
  );

  // Going back by any means is cancelling.
  useEffect(() => {
    if (!isCounting) return undefined;
    return navigation.addListener('beforeRemove', () => {
      cancel();
      showToast('SOS cancelled. Nothing was sent.');
    });
  }, [navigation, isCounting, cancel]);

  return (
    <Screen title="SOS">
      {isCounting && (
        <>
          <View role="alert" style={styles.countdown}>
            <Text variant="titleLarge">Sending in</Text>
            <Quiet tone="danger" allowFontScaling={false} style={styles.seconds}>
              {secondsLeft}
            </Quiet>
          </View>
          <ProgressLine
            label="Time left to cancel"
            tone="danger"
            progress={secondsLeft / SOS_COUNTDOWN_SECONDS}
          />
          <Action kind="main" contentStyle={styles.cancel} onPress={navigation.goBack}>
            Cancel
          </Action>
        </>
      )}
      {!isCounting && call && <SosReport />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  seconds: { fontSize: 120, lineHeight: 140, fontWeight: '700' },
  cancel: { minHeight: 80 },
});
