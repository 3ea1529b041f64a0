import { useNavigation } from '@react-navigation/native';
import { SECOND } from '@tracker/shared';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Quiet from '../../components/Quiet';
import Sheet from '../../components/Sheet';
import { thump } from '../../services/platform/haptics';
import { SOS_COUNTDOWN_SECONDS, useSos } from '../../stores/sos';
import { radius, space } from '../../theme';

const HOLD_SECONDS = 2;

/** Held, it starts the countdown. Tapped, it asks, which is also the way in for a screen reader. */
export default function SosButton() {
  const navigation = useNavigation();
  const begin = useSos((state) => state.begin);
  const { colors } = useTheme();
  const [isAsking, setAsking] = useState(false);

  function start() {
    setAsking(false);
    begin();
    navigation.navigate('Sos');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="SOS"
        accessibilityHint={`Hold for ${HOLD_SECONDS} seconds to call for help`}
        delayLongPress={HOLD_SECONDS * SECOND}
        onPressIn={thump}
        onLongPress={start}
        onPress={() => setAsking(true)}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.error },
          pressed && styles.pressed,
        ]}
      >
        {({ pressed }) => (
          <Text variant="titleMedium" selectable={false} style={{ color: colors.onError }}>
            {pressed ? 'Hold' : 'SOS'}
          </Text>
        )}
      </Pressable>
      {isAsking && (
        <Sheet
          title="Call for help?"
          dismissLabel="Close"
          onDismiss={() => setAsking(false)}
          action={{ label: 'Start SOS', kind: 'danger', onPress: start }}
        >
          <Text variant="bodyLarge">
            Hold SOS for {HOLD_SECONDS} seconds, or start it here. You then have{' '}
            {SOS_COUNTDOWN_SECONDS} seconds to cancel. Your groups and emergency contacts are told
            where you are, even while sharing is paused.
          </Text>
          <Quiet>It does not call the emergency services.</Quiet>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    minWidth: 72,
    marginRight: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.8 },
});
