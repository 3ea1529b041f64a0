import { dialable } from '@tracker/shared';
import { StyleSheet } from 'react-native';
import { mapsAppLink } from '../services/platform/host';
import Action from './Action';
import CallAction from './CallAction';
import Line from './Line';
import { openOutside } from './links';
import Quiet from './Quiet';

/** What a worried person wants first. Each needs the `phone` or the `place` that it opens. */
export default function ReachActions({ name, phone, place }) {
  const text = () => openOutside(`sms:${dialable(phone)}`, `This device cannot text ${phone}.`);
  const openMap = () => openOutside(mapsAppLink(place, name), 'This device has no maps app.');
  return (
    <>
      <Line wrap>
        <CallAction kind="main" phone={phone} style={styles.action}>
          Call
        </CallAction>
        {phone && (
          <Action icon="message-text" style={styles.action} onPress={text}>
            Text
          </Action>
        )}
        {place && (
          <Action
            kind={phone ? 'outlined' : 'main'}
            icon="map"
            style={styles.action}
            onPress={openMap}
          >
            Open in maps
          </Action>
        )}
      </Line>
      {!phone && (
        <Quiet>{name} has no phone number in their profile, so you cannot call from here.</Quiet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
