const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.node|\\.expo|dist|ios|android|e2e/output)/'],
};

const server = {
  ...shared,
  displayName: 'server',
  testMatch: ['<rootDir>/{backend/tests,packages,scripts}/**/*.test.js'],
  transform: {},
};

const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: ['\\.native\\.test\\.js$'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!uuid/|expo/virtual/)'],
};

module.exports = { projects: [server, logic], testTimeout: 60_000 };
