import reactNativeConfig from '@react-native/eslint-config/flat';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The release must work without dev/ and test/.',
};
const PLATFORM_IMPORTS = {
  group: ['**/platform', '**/platform/**'],
  message: 'Only entry points import adapters. Call usePlatformAdapters.',
};
const SCREEN_IMPORTS = {
  group: ['**/screens/**', '**/navigation/**', '!@react-navigation/*'],
  message: 'Only screens and navigators import screens.',
};
const COMPONENT_IMPORTS = {
  group: ['**/components', '**/components/**'],
  message: 'Services and hooks import no components.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

export default [
  {ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', 'test-results/', '**/*.d.ts']},
  ...reactNativeConfig,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: {
      globals: {
        caches: 'readonly',
        crypto: 'readonly',
        localStorage: 'readonly',
        Response: 'readonly',
        btoa: 'readonly',
        TextEncoder: 'readonly',
      },
    },
  },
  {files: ['**/*.mjs'], languageOptions: {ecmaVersion: 'latest', globals: {Buffer: 'readonly'}}},
  restrictImports(['index.js'], [DEV_IMPORTS]),
  restrictImports(['src/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['src/components/**'], [DEV_IMPORTS, PLATFORM_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(
    ['src/{config,context,hooks,services,theme,utils}/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, SCREEN_IMPORTS, COMPONENT_IMPORTS],
  ),
];
