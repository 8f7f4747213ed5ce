const ES_MODULE_PACKAGES = ['fast-check', 'pure-rand', 'uuid', 'expo/virtual'];

const compileOnly = (packages) => [`/node_modules/(?!(${packages.join('|')})/)`];
const babel = ['babel-jest', { presets: ['babel-preset-expo'] }];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.node|\\.expo|dist|ios|android|e2e/output)/'],
  transformIgnorePatterns: compileOnly(ES_MODULE_PACKAGES),
};

const server = {
  ...shared,
  displayName: 'server',
  testMatch: ['<rootDir>/{backend/tests,packages,scripts}/**/*.test.js'],
  transform: { '/node_modules/.+\\.js$': babel },
};

const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: ['\\.native\\.test\\.js$'],
  transform: { '\\.js$': babel },
};

module.exports = { projects: [server, logic], testTimeout: 60_000 };
