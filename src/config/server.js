import { defaultServerUrl } from './defaultServerUrl';

const developmentPort = process.env.EXPO_PUBLIC_SERVER_PORT || 3000;

export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || defaultServerUrl(developmentPort)).replace(
  /\/+$/,
  '',
);
