import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { reportError } from '../services/crashReports';
import { restoreAccount } from '../stores/accountStore';

SplashScreen.preventAutoHideAsync().catch(reportError);

// True once the saved account is back. One that cannot be read leaves the user signed out, free to draw.
export function useStartUp() {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    restoreAccount()
      .catch(reportError)
      .finally(() => setReady(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
