import { nameSchema } from '@tracker/shared';
import Quiet from '../../components/Quiet';
import Screen from '../../components/Screen';
import useEditForm from '../../hooks/useEditForm';
import { useProfile } from '../../stores/profile';
import NameForm from '../auth/NameForm';

export default function ProfileScreen() {
  const { user, change } = useProfile((state) => state);
  const form = useEditForm(nameSchema, { displayName: user.displayName }, (values) =>
    change(values),
  );
  return (
    <Screen title="Profile">
      <NameForm form={form} />
      <Quiet>You sign in as {user.email}.</Quiet>
    </Screen>
  );
}
