import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../stores/accountStore';

export function useSignedInNavigation() {
  const navigation = useNavigation();
  return (name, params) => {
    if (useAccount.getState().token) navigation.navigate(name, params);
    else navigation.navigate('SignIn', { next: { name, params } });
  };
}
