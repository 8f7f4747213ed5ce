const path = require('node:path');
const { buildSync } = require('esbuild');

const SOURCE = `
  export * from '../../src/services/artworks';
  export * as files from '../../src/services/files';
  export * from '../../test-support/sampleArtworks';
`;

let script;

/**
 * Runs `work(stored, argument)` in a page. `stored` is the app's own artwork storage, its file layer
 * (`stored.files`) and the sample drawings. A screen that is already open sees the result after a reload.
 */
async function withStoredArtworks(page, work, argument) {
  script ??= buildSync({
    stdin: { contents: SOURCE, resolveDir: __dirname },
    absWorkingDir: path.join(__dirname, '../..'),
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    globalName: 'stored',
    write: false,
  }).outputFiles[0].text;
  const stored = await page.evaluateHandle(`(() => { ${script}; return stored; })()`);
  return stored.evaluate(work, argument);
}

/** Saves artworks in turn, so the last is the newest. Each is what `saveArtwork` takes, or has a `strokeCount`. */
const storeArtworks = (page, artworks) =>
  withStoredArtworks(
    page,
    async ({ saveArtwork, sampleContent }, all) => {
      for (const { strokeCount = 1, ...artwork } of all) {
        await saveArtwork({ kind: 'solo', content: sampleContent(strokeCount), ...artwork });
        await new Promise((resolve) => setTimeout(resolve, 2));
      }
    },
    artworks,
  );

module.exports = { withStoredArtworks, storeArtworks };
