import Notice from '../../components/Notice';
import { useIsOnline } from '../../stores/live';

export default function BookingOfflineNotice() {
  if (useIsOnline()) return null;
  return (
    <Notice tone="neutral" icon="cloud-off-outline">
      Booking needs a connection to your server.
    </Notice>
  );
}
