const { Refusal } = require('../utils/refusal');

const bearerToken = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

// Sets `request.signIn` to { signInId, userId }.
const requireSignIn =
  ({ signIns, presence }) =>
  async (request, _response, next) => {
    request.signIn = await signIns.find(bearerToken(request));
    if (!request.signIn) throw new Refusal('signed_out');
    presence.noteCall(request.signIn.userId);
    next();
  };

module.exports = { bearerToken, requireSignIn };
