const nodemailer = require('nodemailer');
const { Refusal } = require('../utils/refusal');

// The app gives up on a call after 10 s, and should hear `mail_failed` before that.
const SMTP_STEP_MS = 4000;

function createMailer({ settings: { smtpUrl, mailFrom }, limits, logger }) {
  if (!smtpUrl) {
    return {
      sendSignInCode: async (email, code) => process.stdout.write(`Sign-in code for ${email}: ${code}\n`),
    };
  }

  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_STEP_MS,
    greetingTimeout: SMTP_STEP_MS,
    socketTimeout: 2 * SMTP_STEP_MS,
  });

  return {
    async sendSignInCode(email, code) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { address: email },
          subject: 'Your Shared Drawing sign-in code',
          text: [
            `Your sign-in code is ${code}`,
            `It works once, for the next ${limits.signInCodeLifeMs / 60_000} minutes.`,
            'If you did not ask for it, you can ignore this e-mail.',
          ].join('\n\n'),
        });
      } catch (error) {
        // Not the message: a mail server's reply may quote the address.
        logger.error({ code: error.code, responseCode: error.responseCode }, 'Mail could not be sent');
        throw new Refusal('mail_failed');
      }
    },
  };
}

module.exports = { createMailer };
