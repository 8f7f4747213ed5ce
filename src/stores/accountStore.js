import { create } from 'zustand';
import { api, setCredentials } from '../services/api';
import { reportError } from '../services/crashReports';
import { erasePairs, restorePairs } from '../services/pairCache';
import { queryClient } from '../services/queryClient';
import { eraseAccount, loadAccount, saveAccount, saveUser } from '../services/savedAccount';

// `hasExpired` holds from the server's refusal of a token until the user has been offered Sign-in.
export const useAccount = create(() => ({ token: null, user: null, hasExpired: false }));

function enter({ token, user }) {
  setCredentials({ token, onRefused: expireSignIn });
  useAccount.setState({ token, user, hasExpired: false });
}

function leave({ hasExpired }) {
  const { user } = useAccount.getState();
  if (!user) return;
  setCredentials(null);
  useAccount.setState({ token: null, user: null, hasExpired });
  queryClient.removeQueries();
  Promise.all([eraseAccount(), erasePairs(user.id)]).catch(reportError);
}

export async function restoreAccount() {
  const account = await loadAccount();
  if (!account) return;
  enter(account);
  await restorePairs(account.user.id);
}

export function startSignIn(account) {
  enter(account);
  // The code is spent by now, so a device that cannot keep the token still stays signed in until the app closes.
  saveAccount(account).catch(reportError);
}

export function expireSignIn() {
  leave({ hasExpired: true });
}

export function acknowledgeExpiry() {
  useAccount.setState({ hasExpired: false });
}

export async function renameAccount(displayName) {
  const user = await api.renameAccount(displayName);
  if (useAccount.getState().user?.id !== user.id) return;
  useAccount.setState({ user });
  saveUser(user).catch(reportError);
}

// Signing out works offline too: the token leaves the device, whether or not the server hears of it.
export async function signOut() {
  const revocation = api.signOut();
  leave({ hasExpired: false });
  await Promise.allSettled([revocation]);
}

export async function deleteAccount() {
  await api.deleteAccount();
  leave({ hasExpired: false });
}
