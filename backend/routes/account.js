const { Router } = require('express');
const { checkDisplayName } = require('@shared-drawing/protocol');
const { textField } = require('../middleware/validation');

const accountRoutes = ({ accounts, signedIn }) =>
  Router()
    .use(signedIn)
    .patch('/', textField('displayName', checkDisplayName), async ({ signIn, body }, response) => {
      response.json(await accounts.rename(signIn.userId, body.displayName));
    })
    .delete('/', async ({ signIn }, response) => {
      await accounts.remove(signIn.userId);
      response.sendStatus(204);
    });

module.exports = { accountRoutes };
