import { useNavigation } from '@react-navigation/native';
import { countOf, formatPlace } from '@tracker/shared';
import { Text } from 'react-native-paper';
import Action from '../../components/Action';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Notice from '../../components/Notice';
import { useAccount } from '../../stores/accountStore';
import { useContacts } from '../../stores/contacts';
import { confirm } from '../../stores/feedback';
import { useProfile } from '../../stores/profile';
import { useSos, useUnsentSos } from '../../stores/sos';
import { formatRecent } from '../../wording/time';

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

/** What went out, and what did not. */
export default function SosReport() {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { call, outcome, texting, textContacts } = useSos((state) => state);
  const contacts = useContacts((state) => state.contacts) ?? [];
  const canMail = useProfile((state) => state.serverInfo.canMail);
  const unsent = useUnsentSos();
  const refusal = unsent.find(({ problem }) => problem)?.problem;
  const mailed = contacts.filter(({ id }) => outcome?.mailedContactIds.includes(id));
  const namesOf = (people) => people.map(({ name }) => name).join(', ');

  async function giveUp() {
    if (
      !(await confirm({
        title: 'Stop trying?',
        message: 'Nobody will hear of this SOS from the server.',
        action: 'Stop',
        refusal: 'Keep trying',
      }))
    )
      return;
    await outbox.discard(unsent);
    navigation.goBack();
  }

  return (
    <>
      {!outcome && (
        <Notice tone="danger" icon="cloud-upload-outline" title="Not sent yet">
          {refusal ??
            'It has not reached your server. Keep the app open: it keeps trying, ahead of everything else.'}
        </Notice>
      )}
      <Card flush>
        {outcome && (
          <CheckRow
            isMet={outcome.alertedCount > 0}
            title="Your groups"
            detail={
              outcome.alertedCount > 0
                ? `An alert is on its way to ${countOf(outcome.alertedCount, 'member')}.`
                : 'Nobody in a group could be alerted.'
            }
          />
        )}
        {outcome && (
          <CheckRow
            isMet={mailed.length > 0}
            title="E-mail"
            detail={
              mailed.length > 0
                ? `On its way to ${namesOf(mailed)}.`
                : `No emergency contact was e-mailed${canMail ? '' : ': your server has no mail set up'}.`
            }
          />
        )}
        {contacts.length > 0 ? (
          <CheckRow title={`Text to ${namesOf(contacts)}`} {...(TEXTING[texting] ?? NOT_TEXTED)} />
        ) : (
          <CheckRow
            isMet={false}
            title="Emergency contacts"
            detail="You have none."
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
        <CheckRow
          isMet={call.lat != null}
          title="Your position"
          detail={
            call.lat == null
              ? 'None could be found, so the SOS has none.'
              : `${formatPlace(call)}, as of ${formatRecent(call.locatedAt)}.`
          }
        />
      </Card>
      {contacts.length > 0 && (
        <Action kind="main" icon="message-alert" onPress={textContacts}>
          Text my contacts
        </Action>
      )}
      <Text variant="bodyLarge">
        This app does not call the emergency services. If you are in danger, call them now.
      </Text>
      {unsent.length > 0 && (
        <Action kind="danger" onPress={giveUp}>
          Stop trying
        </Action>
      )}
    </>
  );
}
