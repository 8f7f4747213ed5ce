const { Router } = require('express');
const { checkInvitationCode } = require('@shared-drawing/protocol');
const { asGuess, textField } = require('../middleware/validation');

const invitationRoutes = ({ invitations, signedIn, rateLimits }) =>
  Router()
    .use(signedIn)
    .post('/', async ({ signIn }, response) => {
      response.json(await invitations.open(signIn.userId));
    })
    .post('/join', textField('code', asGuess(checkInvitationCode)), async (request, response) => {
      const countGuess = (isWrong) => rateLimits.countGuess(request, isWrong);
      response.json(await invitations.join(request.body.code, request.signIn.userId, countGuess));
    })
    .get('/:id', async ({ signIn, params }, response) => {
      response.json(await invitations.read(params.id, signIn.userId));
    })
    .delete('/:id', async ({ signIn, params }, response) => {
      await invitations.cancel(params.id, signIn.userId);
      response.sendStatus(204);
    });

module.exports = { invitationRoutes };
