import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseToken, readToken, writeToken } from './tokenStore';

const USER_KEY = 'account.user';

export async function loadAccount() {
  const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
  if (token && user) return { token, user: JSON.parse(user) };
  // The iOS keychain outlives a reinstall and AsyncStorage does not, so a token with no user marks a first run.
  if (token) await eraseToken();
  return null;
}

export const saveUser = (user) => AsyncStorage.setItem(USER_KEY, JSON.stringify(user));

export const saveAccount = ({ token, user }) => Promise.all([writeToken(token), saveUser(user)]);

export const eraseAccount = () => Promise.all([eraseToken(), AsyncStorage.removeItem(USER_KEY)]);
