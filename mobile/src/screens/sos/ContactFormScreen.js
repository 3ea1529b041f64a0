import { newContactSchema } from '@tracker/shared';
import { useState } from 'react';
import DeleteAction from '../../components/DeleteAction';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import Submit from '../../components/Submit';
import useEditForm from '../../hooks/useEditForm';
import useNewId from '../../hooks/useNewId';
import { useContacts } from '../../stores/contacts';
import { useProfile } from '../../stores/profile';

export default function ContactFormScreen({ route }) {
  const { contacts, add, change, remove } = useContacts((state) => state);
  const [contact] = useState(() => contacts?.find(({ id }) => id === route.params.contactId));
  const canMail = useProfile((state) => state.serverInfo.canMail);
  const newId = useNewId();
  const form = useEditForm(
    newContactSchema,
    { name: contact?.name ?? '', phone: contact?.phone ?? '', email: contact?.email ?? '' },
    (values) => (contact ? change(contact.id, values) : add({ ...values, id: newId })),
  );

  return (
    <Screen title={contact ? 'Edit Contact' : 'New Contact'}>
      <Field form={form} name="name" label="Name" autoCapitalize="words" />
      <Field form={form} name="phone" label="Phone" inputMode="tel" />
      <Field
        form={form}
        name="email"
        label="E-mail (optional)"
        hint={
          canMail
            ? 'Mail goes by itself, while a text waits for you to press Send.'
            : 'Your server has no mail set up yet, so only a text can reach them.'
        }
        inputMode="email"
        autoCapitalize="none"
      />
      <Submit form={form} />
      {contact && (
        <DeleteAction
          title={`Delete ${contact.name}?`}
          message="They will not hear of an SOS."
          onDelete={() => remove(contact.id).then(() => form.leave())}
        >
          Delete contact
        </DeleteAction>
      )}
    </Screen>
  );
}
