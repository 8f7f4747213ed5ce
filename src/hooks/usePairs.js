import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { pairsKey } from '../services/pairCache';
import { useAccount } from '../stores/accountStore';

// Only a focused screen asks the server, so that solo use never does. With `enabled: false` it gives the cached list.
export function usePairs({ enabled = true, refetchInterval } = {}) {
  const userId = useAccount((state) => state.user?.id);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: pairsKey(userId),
    queryFn: api.listPairs,
    enabled: enabled && isFocused && Boolean(userId),
    refetchInterval,
  });
}
