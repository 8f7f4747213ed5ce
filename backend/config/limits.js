const { LIMITS } = require('@shared-drawing/protocol');

const KIB = 1024;
const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

// The limits that the app shares, and those that only the server holds. docs/protocol.md states them.
const SERVER_LIMITS = {
  ...LIMITS,

  bodyBytes: 16 * KIB,
  nesting: 8,
  refLength: 128,
  listedSessions: 20,

  signInCodeLifeMs: 10 * MINUTE,
  signInCodeTries: 5,
  tokenLifeMs: 90 * DAY,
  // So long after its end, an invitation's code is still `used` or `expired` rather than `unknown`.
  invitationKeptMs: 30 * DAY,
  sweepEveryMs: 10 * MINUTE,

  codeRequestsPerAddress: { limit: 5, windowMs: 15 * MINUTE },
  codeRequestsPerIp: { limit: 100, windowMs: 15 * MINUTE },
  codeTriesPerIp: { limit: 500, windowMs: 15 * MINUTE },
  guessesPerAccount: { limit: 10, windowMs: 15 * MINUTE },
  guessesPerIp: { limit: 100, windowMs: 15 * MINUTE },
  callsPerAccount: { limit: 1200, windowMs: MINUTE },
  sessionsPerPair: { limit: 200, windowMs: DAY },

  socketsPerUser: 50,
  frames: { burst: 1000, perSecond: 300 },
  // Commits, undos and redos: a whole session drawn offline may arrive at once.
  changes: { burst: 12_000, perSecond: 300 },
  bytesPerCountedFrame: 16 * KIB,
  silenceMs: 15 * SECOND,
  stallMs: 20 * SECOND,
  databaseSilenceMs: 10 * SECOND,

  onlineAfterCallMs: 20 * SECOND,
  auditEveryMs: 5 * SECOND,
};

module.exports = { SERVER_LIMITS };
