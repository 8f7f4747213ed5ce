import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { acknowledgeExpiry, startSignIn, useAccount } from '../../stores/accountStore';

function goOn(navigation, next) {
  if (!next) navigation.goBack();
  else if (next.name === 'Tabs') navigation.popTo('Tabs', next.params);
  else navigation.replace(next.name, next.params);
}

export function useSignInState(next) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAccount((state) => Boolean(state.token));
  const [hasExpired] = useState(() => useAccount.getState().hasExpired);
  const [email, setEmail] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);
  const [needsName, setNeedsName] = useState(false);
  const [account, setAccount] = useState(null);

  useEffect(acknowledgeExpiry, []);

  // In an effect, so that `needsName` is in place before the sign-in shows and the screen leaves.
  useEffect(() => {
    if (account) startSignIn(account);
  }, [account]);

  useEffect(() => {
    if (isFocused && isSignedIn && !needsName) goOn(navigation, next);
  }, [isFocused, isSignedIn, needsName, navigation, next]);

  const signedOutStep = isCodeSent ? 'code' : 'email';

  return {
    step: isSignedIn && needsName ? 'name' : signedOutStep,
    email,
    hasExpired,
    isInvited: Boolean(next?.params?.code),
    onCodeSent: (address) => {
      setEmail(address);
      setCodeSent(true);
    },
    onVerified: ({ token, user, isNew }) => {
      setNeedsName(isNew);
      setAccount({ token, user });
    },
    onNamed: () => setNeedsName(false),
    changeAddress: () => setCodeSent(false),
    dismiss: () => navigation.goBack(),
  };
}
