const express = require('express');

// Expo puts a hash of the contents in the name of every file under this folder.
const HASHED_FILES = /[\\/]_expo[\\/]static[\\/]/;

function cacheHashedFiles(response, file) {
  if (HASHED_FILES.test(file)) response.set('Cache-Control', 'public, max-age=31536000, immutable');
}

// The built browser app. Any page that a browser navigates to is its index, since the app routes itself.
const webAppRoutes = (webDir) =>
  express
    .Router()
    .use(express.static(webDir, { setHeaders: cacheHashedFiles }))
    .get('/{*page}', (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) return next();
      response.sendFile('index.html', { root: webDir });
    });

module.exports = { webAppRoutes };
