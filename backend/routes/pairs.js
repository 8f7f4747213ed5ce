const { Router } = require('express');
const { checkSketchId } = require('@shared-drawing/protocol');
const { textField } = require('../middleware/validation');

const sketchId = textField('sketchId', checkSketchId, { isOptional: true });

const pairRoutes = ({ pairs, sessions, signedIn }) =>
  Router()
    .use(signedIn)
    .get('/', async ({ signIn }, response) => {
      response.json(await pairs.list(signIn.userId));
    })
    .delete('/:id', async ({ signIn, params }, response) => {
      await pairs.remove(params.id, signIn.userId);
      response.sendStatus(204);
    })
    .get('/:id/sessions', async ({ signIn, params }, response) => {
      response.json(await sessions.listLatest(params.id, signIn.userId));
    })
    .post('/:id/sessions', sketchId, async ({ signIn, params, body }, response) => {
      response.json(await sessions.start(params.id, signIn.userId, body.sketchId));
    });

module.exports = { pairRoutes };
