import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import EmptyState from '../../components/EmptyState';
import ProgressLine from '../../components/ProgressLine';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import useAnnouncement from '../../hooks/useAnnouncement';
import { askBeforeClosing } from '../../services/platform/leaving';
import { showToast } from '../../stores/feedback';
import { useOutbox, waitingOf } from '../../stores/live';
import { useMyId } from '../../stores/profile';
import { SOS_COUNTDOWN_SECONDS, useOwnSos, useSos, useUnsentSos } from '../../stores/sos';
import SosReport from './SosReport';

export default function SosScreen({ navigation }) {
  const { secondsLeft, isQueuing, cancel, setInView } = useSos((state) => state);
  const sos = useOwnSos(useMyId());
  const unsent = useUnsentSos().at(-1);
  const isEndUnsent = useOutbox((state) => waitingOf(['sosEnd'])(state).length > 0);
  const isCounting = secondsLeft !== null;
  const isOpen = Boolean(sos || unsent);

  useFocusEffect(
    useCallback(() => {
      setInView(true);
      return () => setInView(false);
    }, [setInView]),
  );
  useEffect(() => (isCounting ? askBeforeClosing() : undefined), [isCounting]);
  useAnnouncement(
    isCounting
      ? `Sending an SOS in ${SOS_COUNTDOWN_SECONDS} seconds. The Cancel button stops it.`
      : sos && 'The SOS has reached your server.',
  );

  // Only this button cancels. A thumb that lands on a tab or slides back must not end a call for help.
  function cancelAndLeave() {
    cancel();
    showToast('SOS cancelled. Nothing was sent.');
    navigation.goBack();
  }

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
          <Action kind="main" contentStyle={styles.cancel} onPress={cancelAndLeave}>
            Cancel
          </Action>
        </>
      )}
      {!isCounting && isOpen && <SosReport unsent={unsent} sos={sos} />}
      {!isCounting && !isOpen && !isQueuing && (
        <EmptyState
          icon={isEndUnsent ? 'cloud-upload-outline' : 'check'}
          tone={isEndUnsent ? 'warning' : 'good'}
          title={isEndUnsent ? 'They have not heard that you are OK' : 'Your SOS is over'}
          message={
            isEndUnsent
              ? 'That goes as soon as your server can be reached.'
              : 'Your server is telling everyone who heard of it.'
          }
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  seconds: { fontSize: 120, lineHeight: 140, fontWeight: '700' },
  cancel: { minHeight: 80 },
});
