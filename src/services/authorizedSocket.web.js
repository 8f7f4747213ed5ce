// A browser cannot set headers on a socket, and a token in the URL would end up in logs.
export const authorizedSocket = (url, token) => new WebSocket(url, ['bearer', token]);
