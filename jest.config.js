const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['<rootDir>/test/setUpLibraries.js'],
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
