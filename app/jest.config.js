const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    // Tests that end in .ts render nothing and run under vitest.
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|pure-rand))'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
