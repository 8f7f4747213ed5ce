const { Router } = require('express');

const sessionRoutes = ({ sessions, signedIn }) =>
  Router()
    .use(signedIn)
    .get('/:id/messages', async ({ signIn, params }, response) => {
      response.json(await sessions.listMessages(params.id, signIn.userId));
    });

module.exports = { sessionRoutes };
