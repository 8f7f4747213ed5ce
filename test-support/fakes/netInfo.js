// The native half of netinfo, on a phone that is always connected.
export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: null }),
};
