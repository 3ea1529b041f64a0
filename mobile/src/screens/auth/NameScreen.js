import Action from '../../components/Action';
import Screen from '../../components/Screen';
import { useAccount } from '../../stores/accountStore';
import { signOut } from '../../stores/signIn';
import NameForm from './NameForm';

export default function NameScreen() {
  const account = useAccount();
  return (
    <Screen title="What should we call you?">
      <NameForm submitLabel="Continue" />
      <Action kind="plain" onPress={() => signOut(account)}>
        Use another account
      </Action>
    </Screen>
  );
}
