import { StyleSheet, View } from 'react-native';
import Avatar from '../Avatar';
import { MapPin } from './index';
import { MapLabel, MapToken } from './MapMarks';

/** One person on a map that is about them. */
export default function PersonMark({ name, place, label = name }) {
  return (
    <MapPin place={place} label={`${name} on the map`} layer={2}>
      <View key={label} testID="person-mark" style={styles.mark}>
        <MapToken>
          <Avatar name={name} size={38} />
        </MapToken>
        <MapLabel>{label}</MapLabel>
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  // The padding matches the label below, which keeps the avatar itself on the position.
  mark: { alignItems: 'center', paddingTop: 18 },
});
