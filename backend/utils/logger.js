const pino = require('pino');

// Drivers hang the query or the mail's envelope on their errors, so only these fields are logged.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

const createLogger = (destination) =>
  pino({ base: undefined, serializers: { err: describeError } }, destination);

module.exports = { createLogger };
