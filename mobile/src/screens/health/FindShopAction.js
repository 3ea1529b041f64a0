import { useNavigation } from '@react-navigation/native';
import Action from '../../components/Action';

export default function FindShopAction({ vehicle }) {
  const navigation = useNavigation();
  return (
    <Action
      kind="main"
      icon="store-search-outline"
      onPress={() => navigation.navigate('FindShop', { id: vehicle.id })}
    >
      Find Shop
    </Action>
  );
}
