import { formatCountdown, localDeadline, secondsUntil } from '../countdown';

const HOUR = 3_600_000;
const invitation = { serverTime: '2027-01-06T08:00:00.000Z', expiresAt: '2027-01-07T07:00:00.000Z' };
const trueNow = Date.parse(invitation.serverTime);

const shown = (deadline, now) => formatCountdown(secondsUntil(deadline, now));

test.each([0, 48 * HOUR, -5 * HOUR])(
  'the countdown is right on a phone whose clock is %d ms off',
  (error) => {
    const now = trueNow + error;
    const deadline = localDeadline(invitation, now);
    expect(shown(deadline, now)).toBe('23:00:00');
    expect(shown(deadline, now + 61_000)).toBe('22:58:59');
  },
);

test('a slow reply does not make the countdown stutter', () => {
  const deadline = localDeadline(invitation, trueNow);
  expect(localDeadline(invitation, trueNow + 900, deadline)).toBe(deadline);
});

test('the countdown is right again after the clock is changed under it', () => {
  const now = trueNow + 3 * HOUR;
  const deadline = localDeadline(invitation, now, localDeadline(invitation, trueNow));
  expect(shown(deadline, now)).toBe('23:00:00');
});

test('the countdown runs from 24:00:00 and stops at zero', () => {
  expect(shown(24 * HOUR, 0)).toBe('24:00:00');
  expect(shown(1, 0)).toBe('00:00:01');
  expect(shown(0, HOUR)).toBe('00:00:00');
});
