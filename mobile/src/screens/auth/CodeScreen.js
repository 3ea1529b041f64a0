import { LIMITS } from '@tracker/shared';
import { useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';
import Action from '../../components/Action';
import { ErrorNotice } from '../../components/Notice';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import { showToast } from '../../stores/feedback';
import { requestCode, signInWithCode } from '../../stores/signIn';

export default function CodeScreen({ route }) {
  const { server, email, sentBy } = route.params;
  const { colors } = useTheme();
  const input = useRef(null);
  const { run, busy, error } = useAction();

  const check = (code) =>
    run(async () => {
      await signInWithCode(server, email, code).finally(() => input.current?.clear());
    }, 'check');

  const resend = () =>
    run(async () => {
      await requestCode(server, email);
      showToast('A new code is on its way.');
    }, 'resend');

  return (
    <Screen title="Enter your code">
      <Text variant="bodyLarge">
        {sentBy === 'email'
          ? `Six digits were sent to ${email}.`
          : `This server sends no e-mail, so the six digits for ${email} are in the terminal where it runs.`}{' '}
        They work for {LIMITS.signInCodeMinutes} minutes.
      </Text>
      <OtpInput
        ref={input}
        onFilled={check}
        focusColor={colors.primary}
        textInputProps={{ 'aria-label': 'Sign-in code' }}
        theme={{
          pinCodeContainerStyle: { borderColor: colors.outline },
          pinCodeTextStyle: { color: colors.onSurface },
        }}
      />
      {busy === 'check' && <ActivityIndicator aria-label="Checking the code" />}
      <ErrorNotice error={error} />
      <Action kind="plain" busy={busy === 'resend'} onPress={resend}>
        Send a new code
      </Action>
    </Screen>
  );
}
