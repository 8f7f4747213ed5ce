// React Native's WebSocket takes headers as its third argument.
export const authorizedSocket = (url, token) =>
  new WebSocket(url, [], { headers: { Authorization: `Bearer ${token}` } });
