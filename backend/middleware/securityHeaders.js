const helmet = require('helmet');

const PLAIN_HOST = /^[\w.-]+(:\d+)?$/;

// Older Safari does not count a page's own socket as 'self'.
const ownSocket = ({ headers: { host = '' } }) =>
  PLAIN_HOST.test(host) ? `ws://${host} wss://${host}` : "'self'";

const securityHeaders = ({ crashReportOrigin }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // CanvasKit is WebAssembly, and thumbnails and exports are blobs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ownSocket, crashReportOrigin].filter(Boolean),
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: null,
      },
    },
    // Like the upgrade above, these two break or warn on a home network's plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

module.exports = { securityHeaders };
