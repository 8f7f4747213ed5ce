// The native half of expo-clipboard.
let copied = '';

export default {
  getStringAsync: async () => copied,
  async setStringAsync(text) {
    copied = text;
    return true;
  },
};
