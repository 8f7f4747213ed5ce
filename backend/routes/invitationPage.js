const fs = require('node:fs');
const path = require('node:path');
const escapeHtml = require('escape-html');
const { Router } = require('express');
const {
  APP_SCHEME,
  checkInvitationCode,
  invitationAppPath,
  invitationPagePath,
} = require('@shared-drawing/protocol');

const STYLE = fs.readFileSync(path.join(__dirname, 'invitationPage.css'), 'utf8');

const page = (content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="Let's draw together">
<link rel="icon" href="data:,">
<title>Shared Drawing invitation</title>
<style>${STYLE}</style>
<main>${content}</main>
</html>`;

const link = (href, label) => `<a href="${escapeHtml(href)}">${label}</a>`;

const BROKEN_LINK = `<h1>This link is not complete</h1>
<p>Ask for the invitation again, or open Shared Drawing, choose Join and type the code.</p>`;

const invitation = (code, browserApp) => `<h1>Let's draw together</h1>
<p>You are invited to a canvas in Shared Drawing. Your code is</p>
<p class="code">${escapeHtml(code)}</p>
${link(`${APP_SCHEME}://${invitationAppPath(code)}`, 'Open the app')}
${browserApp === null ? '' : link(`${browserApp}/${invitationAppPath(code)}`, 'Draw in this browser')}
<p>Or open the app, choose Join and type the code. Only join someone you know.</p>`;

// The page never asks the database: it cannot spend a code, or tell whether one is real or whose it is.
function invitationPageRoutes({ webDir, webAppPort }) {
  function browserAppFor({ protocol, hostname }) {
    if (webDir) return '';
    return webAppPort ? `${protocol}://${hostname}:${webAppPort}` : null;
  }

  return Router().get(invitationPagePath(':code'), (request, response) => {
    const { value: code } = checkInvitationCode(request.params.code);
    response
      .status(code ? 200 : 404)
      .send(page(code ? invitation(code, browserAppFor(request)) : BROKEN_LINK));
  });
}

module.exports = { invitationPageRoutes };
