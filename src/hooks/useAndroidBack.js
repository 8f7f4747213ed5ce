import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

// While the caller is mounted, Android's Back does `act` instead of leaving the screen.
export function useAndroidBack(act) {
  const onBack = useEffectEvent(act);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
