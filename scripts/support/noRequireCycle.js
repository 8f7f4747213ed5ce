// An ESLint rule. `import/no-cycle` follows only `import`, and the server is CommonJS.
const fs = require('node:fs');
const { createRequire } = require('node:module');

const RELATIVE_REQUIRE = /^(?:const .*|\}) = require\('(\.[^']*)'\)/gm;

function requiredBy(file) {
  const { resolve } = createRequire(file);
  return [...fs.readFileSync(file, 'utf8').matchAll(RELATIVE_REQUIRE)].map(([, name]) => resolve(name));
}

function leadsBackTo(start) {
  const reached = new Set(requiredBy(start));
  for (const file of reached) requiredBy(file).forEach((next) => reached.add(next));
  return reached.has(start);
}

const noRequireCycle = {
  create: (context) => ({
    Program(node) {
      try {
        if (leadsBackTo(context.filename))
          context.report({ node, message: 'This file is in a require cycle.' });
      } catch (error) {
        // `import/no-unresolved` points at the line.
        if (error.code !== 'MODULE_NOT_FOUND') throw error;
      }
    },
  }),
};

module.exports = { noRequireCycle };
