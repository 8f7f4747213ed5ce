const KEY = 'token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);
