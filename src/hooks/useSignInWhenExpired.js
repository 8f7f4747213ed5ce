import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../stores/accountStore';

// For tabs that show the account. Sign-in acknowledges the expiry, so "Not now" is not asked twice.
export function useSignInWhenExpired() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasExpired = useAccount((state) => state.hasExpired);

  useEffect(() => {
    if (isFocused && hasExpired) navigation.navigate('SignIn');
  }, [isFocused, hasExpired, navigation]);
}
