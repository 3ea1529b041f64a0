import { countOf, describeMail, explainMailProblem } from '@tracker/shared';
import Action from '../../components/Action';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Notice, { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useNow from '../../hooks/useNow';
import useRefresh from '../../hooks/useRefresh';
import { useAccount } from '../../stores/accountStore';
import { useInbox } from '../../stores/inbox';
import { useContactAt, useIsOnline } from '../../stores/live';
import { useProfile } from '../../stores/profile';
import { asRow } from '../../wording/deliveries';
import { formatAge, formatRecent } from '../../wording/time';
import PhoneChecks from './PhoneChecks';

export default function AlertDeliveryScreen() {
  const { notifier } = useAccount();
  const { user, load } = useProfile((state) => state);
  const { paths, loadPaths, sendTest } = useInbox((state) => state);
  const [isOnline, contactAt, now] = [useIsOnline(), useContactAt(), useNow()];
  const { run, busy, error } = useAction();
  const request = useRefresh(() => Promise.all([load(), loadPaths(), notifier.wake()]), {
    frames: 'delivery.changed',
  });

  return (
    <Screen title="Can alerts reach me?">
      <Card flush>
        <PhoneChecks />
        <CheckRow
          isMet={isOnline}
          title="Your server"
          detail={
            contactAt
              ? `Last contact ${formatAge(contactAt, now)}.`
              : 'No contact since the app was opened.'
          }
        />
        <Row
          title="E-mail"
          {...asRow(describeMailPath(request.error ? null : paths, request, user))}
        />
      </Card>
      <ErrorNotice error={error} />
      <Action kind="main" icon="bell-ring" busy={busy} onPress={() => run(sendTest)}>
        Send a test alert
      </Action>
      {paths?.lastTest && <LastTest {...paths.lastTest} />}
      <Notice title="What a closed app cannot promise">
        No push company stands between your server and this phone, so nothing can wake the app from
        outside. If it is swiped away, or the phone has put it to sleep, an alert can wait for
        hours. E-mail does not depend on the app, so have it set up. Do not rely on this app in an
        emergency.
      </Notice>
    </Screen>
  );
}

function describeMailPath(paths, { error }, { email }) {
  if (error) return { tone: 'warning', text: 'This could not be checked.' };
  if (!paths) return { tone: 'neutral', text: 'Checking…' };
  return paths.mailProblem
    ? {
        tone: 'warning',
        text: `Mail cannot reach you: ${explainMailProblem(paths.mailProblem)}. A missed alert waits until you open the app.`,
      }
    : {
        tone: 'good',
        text: `Arrivals, late alerts and critical faults go to ${email} if no phone shows them within a minute. An SOS goes at once.`,
      };
}

const LastTest = ({ at, phones, shown, mail }) => (
  <Card flush>
    <CheckRow
      isMet={shown === phones}
      title={`The test at ${formatRecent(at)}`}
      detail={`Shown on ${shown} of ${countOf(phones, 'sign-in')}.`}
    />
    {mail && <Row title="Its e-mail" {...asRow(describeMail(mail))} />}
  </Card>
);
