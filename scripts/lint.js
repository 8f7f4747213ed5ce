// `npm run lint [-- --fix] [paths]`: ESLint and Prettier, each run even when the other finds faults.
const { spawnSync } = require('node:child_process');
const { parseArgs } = require('node:util');

const { values, positionals } = parseArgs({ options: { fix: { type: 'boolean' } }, allowPositionals: true });
const paths = positionals.length > 0 ? positionals : ['.'];

const commands = [
  [
    'node_modules/eslint/bin/eslint.js',
    '--max-warnings=0',
    '--no-warn-ignored',
    ...(values.fix ? ['--fix'] : []),
  ],
  [
    'node_modules/prettier/bin/prettier.cjs',
    '--ignore-unknown',
    '--log-level=warn',
    values.fix ? '--write' : '--check',
  ],
];

for (const command of commands) {
  const { status } = spawnSync(process.execPath, [...command, ...paths], { stdio: 'inherit' });
  if (status !== 0) process.exitCode = 1;
}
