const { createHash } = require('node:crypto');
const { MemoryStore, ipKeyGenerator, rateLimit } = require('express-rate-limit');
const { RedisStore } = require('rate-limit-redis');
const { withDeadline } = require('../config/redis');
const { Refusal } = require('../utils/refusal');

const byIp = (request) => ipKeyGenerator(request.ip ?? '');
const byAccount = (request) => request.signIn.userId;
// Hashed, so that Redis holds no addresses.
const byAddress = (request) => createHash('sha256').update(request.body.email).digest('hex');

// Counted in Redis when there is one, so that all servers share each limit.
function createRateLimits({ redis, limits }) {
  // Without Redis nobody can count guesses, so whatever takes a code is refused until it is back.
  const sendCommand = (...command) =>
    withDeadline(redis.sendCommand(command)).catch((error) => {
      throw error.message.startsWith('NOSCRIPT')
        ? error
        : Object.assign(new Refusal('unavailable'), { cause: error });
    });

  const storeFor = (name) =>
    redis ? new RedisStore({ prefix: `drawing:${name}:`, sendCommand }) : new MemoryStore();

  const limiter = (name, keyGenerator, store = storeFor(name)) =>
    rateLimit({
      ...limits[name],
      store,
      keyGenerator,
      legacyHeaders: false,
      standardHeaders: true,
      handler: (_request, _response, next) => next(new Refusal('rate_limited')),
    });

  // Only wrong codes count, and only after the look-up: honest joins in flight never use up the allowance.
  function guessCounter(name, keyOf) {
    const store = storeFor(name);
    const ready = store.init(limits[name]);
    return async (request, isWrong) => {
      await ready;
      const key = keyOf(request);
      const counted = await (isWrong ? store.increment(key) : store.get(key));
      const isCurrent = counted?.resetTime > Date.now();
      const earlier = isCurrent ? counted.totalHits - (isWrong ? 1 : 0) : 0;
      if (earlier >= limits[name].limit) throw new Refusal('rate_limited');
    };
  }
  const countByAccount = guessCounter('guessesPerAccount', byAccount);
  const countByIp = guessCounter('guessesPerIp', byIp);

  return {
    codeRequestsPerIp: limiter('codeRequestsPerIp', byIp),
    codeRequestsPerAddress: limiter('codeRequestsPerAddress', byAddress),
    codeTriesPerIp: limiter('codeTriesPerIp', byIp),
    // It only shields this process, so it is counted here and outlives Redis.
    callsPerAccount: limiter('callsPerAccount', byAccount, new MemoryStore()),

    // The account first, so that one who is already shut out cannot also shut out their whole network.
    async countGuess(request, isWrong) {
      await countByAccount(request, isWrong);
      await countByIp(request, isWrong);
    },
  };
}

module.exports = { createRateLimits };
