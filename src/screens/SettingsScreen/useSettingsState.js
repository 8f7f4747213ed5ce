import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSignInWhenExpired } from '../../hooks/useSignInWhenExpired';
import { signOut, useAccount } from '../../stores/accountStore';
import { showToast } from '../../stores/toastStore';

export function useSettingsState() {
  const navigation = useNavigation();
  const user = useAccount((state) => state.user);
  // Remembering whose it is keeps a dialog from coming back with the next sign-in.
  const [dialog, setDialog] = useState(null);
  useSignInWhenExpired();

  return {
    user,
    openDialog: dialog?.user === user ? dialog?.name : null,
    askForName: () => setDialog({ name: 'rename', user }),
    askToDelete: () => setDialog({ name: 'delete', user }),
    closeDialog: () => setDialog(null),
    signIn: () => navigation.navigate('SignIn'),
    signOut: () => {
      signOut();
      showToast('Signed out');
    },
  };
}
