import { useNavigation } from '@react-navigation/native';
import { describeMail, HOUR, SOS_SHARING_TIME, spellSpan } from '@tracker/shared';
import Action from '../../components/Action';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Notice, { ErrorNotice } from '../../components/Notice';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useServerNow from '../../hooks/useServerNow';
import { worksInBackground } from '../../services/platform/host';
import { useContacts } from '../../stores/contacts';
import { confirm } from '../../stores/feedback';
import { useTracker } from '../../stores/live';
import { useSos } from '../../stores/sos';
import { asRow, describeDelivery } from '../../wording/deliveries';
import { describeAnswers, describeSosPlace } from '../../wording/sos';
import { formatRecent } from '../../wording/time';
import EmergencyCall from './EmergencyCall';

const TEXTING = {
  sent: { isMet: true, detail: 'You sent the text.' },
  unknown: {
    isMet: false,
    detail: 'The text was opened for you. It has gone only if you pressed Send there.',
  },
  cancelled: { isMet: false, detail: 'The text was not sent.' },
  failed: { isMet: false, detail: 'The text did not go. Try again, or call them.' },
  unavailable: { isMet: false, detail: 'This device cannot send texts. Call them.' },
};
const NOT_TEXTED = { isMet: false, detail: 'Not texted yet. A text needs no data.' };

const SAYING_OK = {
  title: 'Are you OK?',
  message:
    'Everyone who was told will hear that you are, and your phone will stop sending its position.',
  action: "Yes, I'm OK",
  refusal: 'Keep the SOS open',
};

/** What went out, and what did not. `unsent` is its outbox item, and `sos` the server's word on it. */
export default function SosReport({ unsent, sos }) {
  const navigation = useNavigation();
  const { texting, textContacts, endOwn } = useSos((state) => state);
  const contacts = useContacts((state) => state.contacts) ?? [];
  const { run, error } = useAction();
  const answers = sos && describeAnswers(sos);

  return (
    <>
      <EmergencyCall kind="main" />
      {unsent && (
        <Notice tone="danger" icon="cloud-upload-outline" title="Not sent yet">
          {unsent.problem ??
            'It has not reached your server. Keep the app open: it keeps trying, ahead of everything else.'}
        </Notice>
      )}
      {answers && (
        <Notice tone="good" icon="hand-back-right" title={answers}>
          They have seen your SOS.
        </Notice>
      )}
      <Card flush>
        {sos && <Recipients sos={sos} />}
        {contacts.length > 0 ? (
          <CheckRow
            title={`Text to ${contacts.map(({ name }) => name).join(', ')}`}
            {...(TEXTING[texting] ?? NOT_TEXTED)}
          />
        ) : (
          <CheckRow
            isMet={false}
            title="Emergency contacts"
            detail="You have none."
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
        {sos && <Position sos={sos} />}
      </Card>
      {contacts.length > 0 && (
        <Action icon="message-alert" onPress={() => textContacts(unsent?.payload ?? sos)}>
          Text my contacts
        </Action>
      )}
      <ErrorNotice error={error} />
      <Action
        kind="soft"
        icon="check"
        onPress={() => run(async () => (await confirm(SAYING_OK)) && endOwn())}
      >
        {"I'm OK"}
      </Action>
    </>
  );
}

const SWITCHED_OFF = {
  tone: 'danger',
  text: 'Not told: they have SOS alerts switched off, or joined since.',
};
const NOT_MAILED = { tone: 'warning', text: 'Not e-mailed: too many were sent in this hour.' };

function Recipients({ sos: { members, contacts } }) {
  const withAddress = useContacts((state) => state.contacts)?.filter(({ email }) => email) ?? [];
  return (
    <>
      {members.length === 0 && (
        <CheckRow isMet={false} title="Your groups" detail="Nobody in a group could be alerted." />
      )}
      {members.map(({ userId, displayName, delivery }) => (
        <Row
          key={userId}
          title={displayName}
          {...asRow(delivery ? describeDelivery(delivery) : SWITCHED_OFF)}
        />
      ))}
      {contacts
        .filter(({ id, mail }) => mail || withAddress.some((contact) => contact.id === id))
        .map(({ id, name, mail }) => (
          <Row key={id} title={name} {...asRow(mail ? describeMail(mail) : NOT_MAILED)} />
        ))}
    </>
  );
}

function Position({ sos }) {
  const extend = useSos((state) => state.extend);
  const hasAccess = useTracker(({ access }) => access.level !== 'off');
  const now = useServerNow();
  const { run, busy, error } = useAction();
  const left = Date.parse(sos.sharingUntil) - now;
  const newest = sos.places.at(-1);
  const sending =
    (left <= 0 && 'Your phone has stopped sending it.') ||
    (sos.isFromThisPhone && !hasAccess && 'The app has no permission to use your location.') ||
    `Your phone sends it until ${formatRecent(sos.sharingUntil)}, even while sharing is paused${worksInBackground ? '' : ', as long as this page is open'}.`;

  return (
    <CheckRow
      isMet={Boolean(newest) && left > 0}
      title="Your position"
      detail={`${newest ? describeSosPlace(newest, now) : 'None could be found yet'}. ${sending}`}
    >
      <ErrorNotice error={error} />
      {left < SOS_SHARING_TIME - HOUR / 2 && (
        <Action busy={busy} onPress={() => run(() => extend(sos.id))}>
          {`Send it for ${spellSpan(SOS_SHARING_TIME)} more`}
        </Action>
      )}
    </CheckRow>
  );
}
