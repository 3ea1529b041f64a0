import Field from '../../components/Field';
import Submit from '../../components/Submit';

export default function NameForm({ form, submitLabel, children }) {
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
      {children}
      <Submit form={form}>{submitLabel}</Submit>
    </>
  );
}
