module.exports = {
  ...require('./limits'),
  ...require('./events'),
  ...require('./text'),
  ...require('./invitationCode'),
  ...require('./sketchId'),
};
