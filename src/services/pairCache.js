import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from './crashReports';
import { queryClient } from './queryClient';

const PAIRS = 'pairs';

export const pairsKey = (userId) => [PAIRS, userId];
const storageKey = (userId) => `${PAIRS}.${userId}`;

queryClient.setQueryDefaults([PAIRS], { gcTime: Infinity });

// Whatever list the app last knew is kept on the device, for when there is no connection.
queryClient.getQueryCache().subscribe(({ action, query }) => {
  const [kind, userId] = query.queryKey;
  if (kind !== PAIRS || action?.type !== 'success') return;
  AsyncStorage.setItem(storageKey(userId), JSON.stringify(query.state.data)).catch(reportError);
});

export async function restorePairs(userId) {
  const saved = await AsyncStorage.getItem(storageKey(userId));
  if (saved) queryClient.setQueryData(pairsKey(userId), JSON.parse(saved), { updatedAt: 0 });
}

export const erasePairs = (userId) => AsyncStorage.removeItem(storageKey(userId));

const without = (pairs = [], pairId) => pairs.filter(({ id }) => id !== pairId);

export const rememberPair = (userId, pair) =>
  queryClient.setQueryData(pairsKey(userId), (pairs) => [pair, ...without(pairs, pair.id)]);

export const forgetPair = (userId, pairId) =>
  queryClient.setQueryData(pairsKey(userId), (pairs) => without(pairs, pairId));
