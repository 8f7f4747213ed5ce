const { once } = require('node:events');
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

// A real SMTP server on loopback. It keeps what it is sent, and turns away addresses at refused.example.
async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailsTo = (email) => mails.filter(({ to }) => to.includes(email));

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo,
    signInCode: (email) => /code is (\d+)/.exec(mailsTo(email.trim().toLowerCase()).at(-1).source)[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

module.exports = { startMailServer };
