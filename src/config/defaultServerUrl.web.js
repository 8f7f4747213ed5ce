// A built browser app is served by the server itself.
export const defaultServerUrl = (developmentPort) =>
  __DEV__ ? `http://${window.location.hostname}:${developmentPort}` : window.location.origin;
