const { Router } = require('express');

// Without Redis a server still stores every stroke, so it reports that and stays in service.
const healthRoutes = ({ db, redis }) =>
  Router().get('/', async (_request, response) => {
    await db.raw('SELECT 1');
    response.json({ status: !redis || redis.isReady ? 'ok' : 'degraded' });
  });

module.exports = { healthRoutes };
