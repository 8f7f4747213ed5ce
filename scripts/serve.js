// `npm run serve`: the server in production, with the browser app.
const { WEB_DIR, build, isBuildCurrent } = require('./build');

if (!isBuildCurrent()) build();
Object.assign(process.env, { NODE_ENV: 'production', WEB_DIR });
require('../backend/server');
