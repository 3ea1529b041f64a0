import { nameSchema } from '@tracker/shared';
import Field from '../../components/Field';
import Submit from '../../components/Submit';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useProfile } from '../../stores/profile';

export default function NameForm({ submitLabel, onSaved }) {
  const displayName = useProfile((state) => state.user.displayName);
  const change = useProfile((state) => state.change);
  const form = useSchemaForm(nameSchema, { displayName }, (values) => change(values).then(onSaved));
  return (
    <>
      <Field
        form={form}
        name="displayName"
        label="Your name"
        hint="Your groups see it on the map and in alerts."
        autoComplete="given-name"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Submit form={form}>{submitLabel}</Submit>
    </>
  );
}
