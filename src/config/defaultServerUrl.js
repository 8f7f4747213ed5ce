import Constants from 'expo-constants';

// In development the server runs on the computer that served the bundle. A release build needs EXPO_PUBLIC_SERVER_URL.
export function defaultServerUrl(developmentPort) {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${developmentPort}`;
}
