import dayjs from 'dayjs';

const NETWORK_JITTER_MS = 2000;

// When an invitation ends by this device's clock, however wrong that is: only the server's two times are compared.
// An earlier answer stands unless the clock has jumped, or the seconds would stutter with each reply.
export function localDeadline({ expiresAt, serverTime }, now, earlier) {
  const deadline = now + dayjs(expiresAt).diff(serverTime);
  return Math.abs(deadline - earlier) < NETWORK_JITTER_MS ? earlier : deadline;
}

export const secondsUntil = (deadline, now) => Math.max(0, Math.ceil((deadline - now) / 1000));

export const formatCountdown = (seconds) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
