const { Router } = require('express');
const { checkEmail, checkSignInCode } = require('@shared-drawing/protocol');
const { asGuess, textField } = require('../middleware/validation');

function authRoutes({ accounts, signInCodes, signIns, signedIn, rateLimits }) {
  const { codeRequestsPerIp, codeRequestsPerAddress, codeTriesPerIp } = rateLimits;
  const email = textField('email', checkEmail);
  const code = textField('code', asGuess(checkSignInCode));

  return Router()
    .post('/request', email, codeRequestsPerIp, codeRequestsPerAddress, async ({ body }, response) => {
      await signInCodes.send(body.email);
      response.sendStatus(204);
    })
    .post('/verify', email, code, codeTriesPerIp, async ({ body }, response) => {
      await signInCodes.spend(body.email, body.code);
      const { user, isNew } = await accounts.findOrCreate(body.email);
      response.json({ token: await signIns.begin(user.id), user, isNew });
    })
    .post('/sign-out', signedIn, async ({ signIn }, response) => {
      await signIns.end(signIn);
      response.sendStatus(204);
    });
}

module.exports = { authRoutes };
