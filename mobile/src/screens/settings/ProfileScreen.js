import { profileSchema } from '@tracker/shared';
import Field from '../../components/Field';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import useEditForm from '../../hooks/useEditForm';
import { useProfile } from '../../stores/profile';
import NameForm from '../auth/NameForm';

export default function ProfileScreen() {
  const { user, change } = useProfile((state) => state);
  const form = useEditForm(
    profileSchema,
    { displayName: user.displayName, phone: user.phone ?? '' },
    (values) => change(values),
  );
  return (
    <Screen title="Profile">
      <NameForm form={form}>
        <Field
          form={form}
          name="phone"
          label="Phone (optional)"
          hint="Your groups can then call you from a late alert or an SOS."
          inputMode="tel"
          autoComplete="tel"
        />
      </NameForm>
      <Quiet>You sign in as {user.email}.</Quiet>
    </Screen>
  );
}
