import { countOf, formatDistance, isOwnTrip } from '@tracker/shared';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import Icon from '../components/Icon';
import IconAction from '../components/IconAction';
import Line, { Grow } from '../components/Line';
import { openAlert, openIn } from '../components/links';
import useAnnouncement from '../hooks/useAnnouncement';
import { useAccount } from '../stores/accountStore';
import { useInbox } from '../stores/inbox';
import { useIsOnline, useNotifier, useOutbox, useTracker } from '../stores/live';
import { useUnits } from '../stores/profile';
import { useSos, useUnsentSos } from '../stores/sos';
import { space } from '../theme';
import { lookOfAlert } from '../wording/alerts';
import SharingPhoneQuestion from './SharingPhoneQuestion';

/** What matters on every screen. It sits above the tabs, where it covers nothing. */
export default function StatusStrips({ navigation }) {
  const isOnline = useIsOnline();
  const refusedCount = useOutbox(({ items }) => items.filter(({ problem }) => problem).length);
  const openUnsent = () => openIn(navigation, 'Settings', 'Unsent');
  return (
    <>
      <SosStrip onPress={() => openIn(navigation, 'Groups', 'Sos')} />
      <AlertBanner navigation={navigation} />
      <SharingPhoneQuestion />
      <LiveTripStrip onPress={() => openIn(navigation, 'Trips', 'Trips')} />
      {refusedCount > 0 && (
        <Strip
          tone="warning"
          icon="tray-alert"
          text={`The server refused ${countOf(refusedCount, 'item')}. Review`}
          onPress={openUnsent}
        />
      )}
      {!isOnline && (
        <Strip
          tone="neutral"
          icon="cloud-off-outline"
          text="Offline. Showing what was last known."
          onPress={openUnsent}
        />
      )}
    </>
  );
}

function AlertBanner({ navigation }) {
  const { notifier } = useAccount();
  const banners = useNotifier((state) => state.banners);
  const markRead = useInbox((state) => state.markRead);
  const banner = banners.findLast(({ isUrgent }) => isUrgent) ?? banners.at(-1);
  useAnnouncement(banner?.title);
  if (!banner) return null;

  const dismiss = () => notifier.dismiss(banner.id);
  function open() {
    dismiss();
    markRead([banner.id]);
    openAlert(navigation, banner.target);
  }
  return (
    <View role="alert" testID="alert-banner">
      <Strip
        {...lookOfAlert(banner)}
        title={banner.title}
        text={banner.body}
        onPress={open}
        right={
          <IconAction
            icon="close"
            label="Dismiss alert"
            count={banners.length - 1}
            onPress={dismiss}
          />
        }
      />
    </View>
  );
}

function SosStrip({ onPress }) {
  const isUnsent = useUnsentSos().length > 0;
  const { secondsLeft, outcome, isSeen, isInView } = useSos((state) => state);
  const text =
    (secondsLeft !== null && `Sending an SOS in ${secondsLeft}. Open it to cancel.`) ||
    (isUnsent && 'Your SOS has not been sent yet.') ||
    (outcome && !isSeen && 'Your SOS was sent. See what went out.');
  return text && !isInView ? (
    <Strip tone="danger" icon="alarm-light" text={text} onPress={onPress} />
  ) : null;
}

function LiveTripStrip({ onPress }) {
  const units = useUnits();
  const distanceKm = useTracker(({ trip, distanceKm: km }) => (isOwnTrip(trip) ? km : null));
  if (distanceKm === null) return null;
  return (
    <Strip
      tone="accent"
      icon="record-circle"
      text={`Recording a trip · ${formatDistance(distanceKm, units)}`}
      onPress={onPress}
    />
  );
}

function Strip({ tone, icon, title, text, right, onPress }) {
  const { tones } = useTheme();
  return (
    <Line gap={0} style={{ backgroundColor: tones[tone].soft }}>
      <TouchableRipple role="button" onPress={onPress} style={styles.strip}>
        <Line gap={space.m}>
          <Icon name={icon} tone={tone} size={title ? 26 : 20} />
          <Grow>
            {title && <Text variant="titleSmall">{title}</Text>}
            <Text variant="bodyMedium" numberOfLines={3}>
              {text}
            </Text>
          </Grow>
        </Line>
      </TouchableRipple>
      {right}
    </Line>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
});
