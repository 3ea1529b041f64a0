import { useNavigation } from '@react-navigation/native';
import { memberName } from '@tracker/shared';
import Card from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import { worksInBackground } from '../../services/platform/host';
import { memberOf, useGroups } from '../../stores/groups';
import { useOutbox, waitingOf } from '../../stores/live';
import { useMyId } from '../../stores/profile';
import { useIsStandingBy, useSharingPhoneName } from '../../stores/signIns';
import { sharingPhoneWords } from '../../wording/sharingPhone';

export default function SharingCard({ group, now }) {
  const setSharing = useGroups((state) => state.setSharing);
  const me = memberOf(group, useMyId());
  const navigation = useNavigation();
  const [isStandingBy, sharer] = [useIsStandingBy(), useSharingPhoneName()];
  const { run, error } = useAction();
  const isOn = me.sharing === 'on';
  const others = group.members.filter((member) => member !== me).map(memberName);
  const followers = me.followers
    .filter(({ until }) => Date.parse(until) > now)
    .map(({ userId }) => memberName(memberOf(group, userId)));

  const audience =
    others.length > 0 ? `Seen by ${others.join(', ')}.` : 'Nobody else is in this group yet.';
  const isUntold = useOutbox((state) => waitingOf(['sharing'])(state).length > 0);
  const whilePaused = isUntold
    ? 'Paused on this phone. They will see that once it is online.'
    : 'They see "Sharing paused".';
  const whileOn =
    worksInBackground || isStandingBy
      ? audience
      : `${audience} In a browser, only while this page is open.`;
  return (
    <>
      <Card flush>
        <SwitchRow
          icon={isOn ? 'map-marker-check' : 'pause-circle'}
          tone={isOn ? 'good' : 'neutral'}
          title="Share my location"
          detail={isOn ? whileOn : `${whilePaused} A shared car still reports its readings.`}
          isOn={isOn}
          onChange={(turnOn) => run(() => setSharing([group.id], turnOn ? 'on' : 'paused'))}
        />
        {isOn && isStandingBy && (
          <Row
            icon="cellphone-link"
            title={sharingPhoneWords(sharer).title}
            onPress={() => navigation.navigate('SignIns')}
          />
        )}
        {followers.length > 0 && (
          <Row
            icon="eye"
            tone="info"
            title={`${followers.join(', ')} ${followers.length > 1 ? 'are' : 'is'} following you live`}
          />
        )}
      </Card>
      <ErrorNotice error={error} />
    </>
  );
}
