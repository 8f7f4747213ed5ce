import { create, isAxiosError } from 'axios';
import { serverUrl } from '../config/server';

const TIMEOUT_MS = 10_000;

// `reason` is the server's, or 'unreachable' when no answer of its own came; `details` is the rest of the refusal.
export class ApiError extends Error {
  constructor(reason, message, { status, details = {} } = {}) {
    super(message);
    this.name = 'ApiError';
    this.reason = reason;
    this.status = status;
    this.details = details;
  }
}

const http = create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

let credentials = null;

// Takes { token, onRefused }, or null when signed out.
export function setCredentials(next) {
  credentials = next;
}

const unreachable = () => new ApiError('unreachable', "Can't reach the server, try again");

async function call(method, url, data) {
  const sentWith = credentials;
  const headers = sentWith ? { Authorization: `Bearer ${sentWith.token}` } : {};
  let response;
  try {
    response = await http.request({ method, url, data, headers });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { error: reason, message, ...details } = error.response?.data ?? {};
    if (!reason || !message) throw unreachable();
    const { status } = error.response;
    // A late refusal of an earlier token must not end a newer sign-in.
    if (status === 401 && sentWith === credentials) sentWith?.onRefused();
    throw new ApiError(reason, message, { status, details });
  }
  // A hotel's Wi-Fi portal answers everything with a page of its own.
  if (response.status !== 204 && typeof response.data !== 'object') throw unreachable();
  return response.data;
}

const segment = encodeURIComponent;

export const api = {
  requestSignInCode: (email) => call('post', '/auth/request', { email }),
  verifySignInCode: (email, code) => call('post', '/auth/verify', { email, code }),
  signOut: () => call('post', '/auth/sign-out'),
  renameAccount: (displayName) => call('patch', '/account', { displayName }),
  deleteAccount: () => call('delete', '/account'),
  openInvitation: () => call('post', '/invitations'),
  getInvitation: (id) => call('get', `/invitations/${segment(id)}`),
  cancelInvitation: (id) => call('delete', `/invitations/${segment(id)}`),
  join: (code) => call('post', '/invitations/join', { code }),
  listPairs: () => call('get', '/pairs'),
  unpair: (pairId) => call('delete', `/pairs/${segment(pairId)}`),
  startSession: (pairId, sketchId) =>
    call('post', `/pairs/${segment(pairId)}/sessions`, sketchId ? { sketchId } : {}),
  listSessions: (pairId) => call('get', `/pairs/${segment(pairId)}/sessions`),
  listMessages: (sessionId) => call('get', `/sessions/${segment(sessionId)}/messages`),
};
