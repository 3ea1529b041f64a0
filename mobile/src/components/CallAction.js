import { dialable } from '@tracker/shared';
import Action from './Action';
import { openOutside } from './links';

export default function CallAction({ phone, children = `Call ${phone}`, ...action }) {
  // A tablet has no dialer.
  const call = () => openOutside(`tel:${dialable(phone)}`, `This device cannot call ${phone}.`);
  return phone ? (
    <Action icon="phone" onPress={call} {...action}>
      {children}
    </Action>
  ) : null;
}
