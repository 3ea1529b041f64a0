import { describeMail } from '@tracker/shared';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Loadable from '../../components/Loadable';
import LocationStatus from '../../components/LocationStatus';
import Quiet from '../../components/Quiet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import useRefresh from '../../hooks/useRefresh';
import { useContacts } from '../../stores/contacts';

export default function ContactsScreen({ navigation }) {
  const { contacts, load } = useContacts((state) => state);
  const request = useRefresh(load, { frames: 'delivery.changed' });
  const edit = (contactId) => navigation.navigate('ContactForm', { contactId });
  const add = { label: 'Add a contact', onPress: () => edit() };

  return (
    <Screen title="Emergency Contacts" fab={contacts?.length > 0 && add}>
      <Loadable data={contacts} request={request}>
        {() =>
          contacts.length === 0 ? (
            <EmptyState
              icon="account-alert"
              title="Who should hear of an SOS?"
              message="They need no app. Your groups are told too."
              action={add}
            />
          ) : (
            <>
              <LocationStatus purpose="sos" />
              <Card flush>
                {contacts.map(({ id, name, phone, email, lastMail }) => (
                  <Row
                    key={id}
                    left={<Avatar name={name} />}
                    title={name}
                    detail={[phone, email].filter(Boolean).join(' · ')}
                    onPress={() => edit(id)}
                  >
                    {lastMail?.problem && lastMail.state !== 'skipped' && (
                      <Quiet tone={describeMail(lastMail).tone}>
                        {describeMail(lastMail).text}
                      </Quiet>
                    )}
                  </Row>
                ))}
              </Card>
              <Quiet>
                After an SOS, your phone opens a text to all of them for you to send. Your server
                e-mails those with an address, if it has mail set up.
              </Quiet>
            </>
          )
        }
      </Loadable>
    </Screen>
  );
}
