const { ensureChromium } = require('./chromium');
const { ensureWebBuild } = require('./webBuild');

module.exports = () => {
  ensureChromium();
  ensureWebBuild();
};
