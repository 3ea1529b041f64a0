import { HOUR } from '@tracker/shared';
import Card from '../../components/Card';
import IconAction from '../../components/IconAction';
import Loadable from '../../components/Loadable';
import { ErrorNotice } from '../../components/Notice';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SharingPhoneNotice from '../../components/SharingPhoneNotice';
import useAction from '../../hooks/useAction';
import useRefresh from '../../hooks/useRefresh';
import useServerNow from '../../hooks/useServerNow';
import { confirm } from '../../stores/feedback';
import { useIsStandingBy, useSignIns } from '../../stores/signIns';
import { formatAge, formatDay } from '../../wording/time';

// The server notes a sign-in's use once an hour.
const describeUse = ({ usedAt, createdAt }, now) =>
  [
    now - Date.parse(usedAt) < 1.5 * HOUR ? 'Used lately' : `Last used ${formatAge(usedAt, now)}`,
    createdAt && `signed in: ${formatDay(createdAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export default function SignInsScreen() {
  const { signIns, load, end } = useSignIns((state) => state);
  const isStandingBy = useIsStandingBy();
  const request = useRefresh(load);
  const now = useServerNow();
  const { run, error } = useAction();

  async function askToEnd({ id, name, isSharingPhone }) {
    const isAgreed = await confirm({
      title: `Sign out ${name}?`,
      message: `It will get no more alerts, and will see nothing new of your family.${isSharingPhone ? ' Your location is not shared until you pick another phone.' : ''}`,
      action: 'Sign it out',
    });
    if (isAgreed) await end(id);
  }

  function row(signIn) {
    const { id, name, isBrowser, isCurrent, isSharingPhone } = signIn;
    const ending = (
      <IconAction
        icon="logout"
        label={`Sign out ${name}`}
        onPress={() => run(() => askToEnd(signIn))}
      />
    );
    return (
      <Row
        key={id}
        icon={isBrowser ? 'web' : 'cellphone'}
        title={isCurrent ? `${name} (this one)` : name}
        detail={describeUse(signIn, now)}
        right={isCurrent ? null : ending}
      >
        {isSharingPhone && <Quiet tone="good">Shares your location</Quiet>}
      </Row>
    );
  }

  return (
    <Screen title="Phones and sign-ins">
      <ErrorNotice error={error} />
      <Loadable data={signIns} request={request}>
        {() => (
          <>
            {isStandingBy && <SharingPhoneNotice />}
            <Card flush>{[...signIns].sort((a, b) => b.isCurrent - a.isCurrent).map(row)}</Card>
            <Quiet>Every sign-in gets your alerts. If you lose a phone, sign it out here.</Quiet>
          </>
        )}
      </Loadable>
    </Screen>
  );
}
