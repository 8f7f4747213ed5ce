// The native half of netinfo.
import { DeviceEventEmitter } from 'react-native';

let isConnected = true;

const currentState = () => ({ type: isConnected ? 'wifi' : 'none', isConnected, details: null });

export function setConnected(value) {
  isConnected = value;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
}

export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => currentState(),
};
