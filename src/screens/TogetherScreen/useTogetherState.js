import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { usePairs } from '../../hooks/usePairs';
import { useSignInWhenExpired } from '../../hooks/useSignInWhenExpired';
import { useAccount } from '../../stores/accountStore';
import { sharedCanvasParams } from '../../utils/canvasRoute';

// Asking also shows us as online, which the server believes for 20 s after a call.
const POLL_MS = 5000;

export function useTogetherState() {
  const navigation = useNavigation();
  const isSignedIn = useAccount((state) => Boolean(state.token));
  const isOnline = useOnline();
  const {
    data: pairs,
    error,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = usePairs({ refetchInterval: POLL_MS });
  const [isRefreshing, setRefreshing] = useState(false);
  const [idToEnd, setIdToEnd] = useState(null);
  useSignInWhenExpired();

  async function refresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  // With no list yet, react-query clears `error` at each new try, which would flash the spinner.
  const hasFailed = Boolean(error) || errorUpdatedAt > dataUpdatedAt;

  return {
    isSignedIn,
    isOnline,
    pairs,
    hasFailed,
    // A list restored from the device has no time, and its dots would be yesterday's.
    knowsPresence: isOnline && !hasFailed && dataUpdatedAt > 0,
    isRefreshing,
    refresh,
    pairToEnd: pairs?.find(({ id }) => id === idToEnd),
    askToUnpair: (pair) => setIdToEnd(pair.id),
    closeUnpair: () => setIdToEnd(null),
    openCanvas: (pair) => navigation.navigate('SharedCanvas', sharedCanvasParams(pair.session)),
    signIn: () => navigation.navigate('SignIn'),
    invite: () => navigation.navigate('Invite'),
    join: () => navigation.navigate('Join'),
  };
}
