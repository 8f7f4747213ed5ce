import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Readable while the phone is locked, and never carried to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const eraseToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
