// The native half of expo-secure-store.
export const keychain = new Map();

export default {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
