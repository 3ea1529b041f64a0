import { dialable } from '@tracker/shared';
import { Linking } from 'react-native';
import Action from '../../components/Action';
import { showToast } from '../../stores/feedback';

export default function CallAction({ phone }) {
  // A tablet has no dialer, and the number is on the button.
  const call = () =>
    Linking.openURL(`tel:${dialable(phone)}`).catch(() =>
      showToast('This device cannot make calls.'),
    );
  return phone ? <Action icon="phone" onPress={call}>{`Call ${phone}`}</Action> : null;
}
