import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius } from '../../theme';
import Icon from '../Icon';
import { MapCircle, MapPin } from './index';

export function MapLabel({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.background }]}>
      <Text variant="labelMedium" numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

/** A ring that lifts whatever is in it off the map. */
export function MapToken({ icon, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.token,
        icon && styles.iconToken,
        { borderColor: colors.background, backgroundColor: colors.onSurface },
      ]}
    >
      {icon ? <Icon name={icon} size={18} color={colors.background} /> : children}
    </View>
  );
}

export function ZoneMark({ zone }) {
  const { colors } = useTheme();
  return (
    <>
      <MapCircle place={zone} radiusM={zone.radiusM} color={colors.primary} />
      <MapPin place={zone} label={zone.name}>
        <View collapsable={false} style={styles.above}>
          <Text
            variant="labelLarge"
            numberOfLines={1}
            style={[styles.zoneName, { color: colors.primary, textShadowColor: colors.background }]}
          >
            {zone.name}
          </Text>
        </View>
      </MapPin>
    </>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: 140, paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.pill },
  token: { borderWidth: 3, borderRadius: radius.pill },
  iconToken: { padding: 4 },
  above: { paddingBottom: 72 },
  zoneName: { maxWidth: 140, textShadowRadius: 4 },
});
