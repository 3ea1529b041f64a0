import Screen from '../../components/Screen';
import NameForm from '../auth/NameForm';

export default function ProfileScreen({ navigation }) {
  return (
    <Screen title="Profile">
      <NameForm onSaved={navigation.goBack} />
    </Screen>
  );
}
