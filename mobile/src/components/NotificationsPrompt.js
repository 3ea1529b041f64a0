import { openSystemSettings } from '../services/platform/host';
import { useAccount } from '../stores/accountStore';
import { useNotifier } from '../stores/live';
import Notice from './Notice';

/** Asks for notifications where the user can see why they matter, and not at first launch. */
export default function NotificationsPrompt({ reason }) {
  const { notifier } = useAccount();
  const access = useNotifier((state) => state.access);
  if (access !== 'unasked' && access !== 'denied') return null;
  const action =
    access === 'unasked'
      ? { label: 'Allow notifications', onPress: notifier.register }
      : { label: 'Open Settings', onPress: openSystemSettings };
  return (
    <Notice tone="warning" icon="bell-off" title="Notifications are off" action={action}>
      {reason}
    </Notice>
  );
}
