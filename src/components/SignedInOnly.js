import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../stores/accountStore';

// Swaps its screen for Sign-in, which comes back to it with the same params.
export function SignedInOnly({ children }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const isFocused = useIsFocused();
  const isSignedIn = useAccount((state) => Boolean(state.token));

  useEffect(() => {
    if (isFocused && !isSignedIn) navigation.replace('SignIn', { next: { name, params } });
  }, [isFocused, isSignedIn, name, params, navigation]);

  return isSignedIn ? children : null;
}
