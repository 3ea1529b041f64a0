import { emergencyNumberIn } from '@tracker/shared';
import CallAction from '../../components/CallAction';
import { ownTimeZone } from '../../wording/time';

/** Opens the dialer. The call itself takes one more tap there. */
export default function EmergencyCall(action) {
  const number = emergencyNumberIn(ownTimeZone());
  return <CallAction phone={number} {...action}>{`Emergency services (${number})`}</CallAction>;
}
