import reactNativeConfig from '@react-native/eslint-config/flat';
import hermesBuiltIns from './scripts/hermesBuiltIns.js';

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

const {MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS} = hermesBuiltIns;
const BROWSER_GLOBALS = ['alert', 'document', 'navigator', 'window'];
// React Native's versions of these implement only part of the standard.
const PARTIAL_GLOBALS = ['URL', 'URLSearchParams'];
const MISSING_BUILT_IN_MESSAGE = 'Hermes and React Native may not provide this.';

// Without types, a number or a text is recognised by its name.
const NUMBER_OR_TEXT_NAME =
  '/(^length|^size|count|days|total|amount|index|number|text|name|label|title|message|description)$/i';
const BOOLEAN_NAME = '/^(is|has|can|shows)[A-Z]/';
const LEAKING_OPERAND = ['name', 'property.name', 'expression.property.name']
  .map(key => `[${key}=${NUMBER_OR_TEXT_NAME}]:not([${key}=${BOOLEAN_NAME}])`)
  .join(', ');
const JSX_CHILD = ':matches(JSXElement, JSXFragment) > JSXExpressionContainer';
const CONJUNCTION = 'LogicalExpression[operator="&&"]';

const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...[...MISSING_GLOBALS, ...BROWSER_GLOBALS, ...PARTIAL_GLOBALS].map(name => ({
      name,
      message: MISSING_BUILT_IN_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_STATICS.map(([object, property]) => ({
      object,
      property,
      message: MISSING_BUILT_IN_MESSAGE,
    })),
    ...MISSING_METHODS.map(([, property]) => ({property, message: MISSING_BUILT_IN_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: [
        `${JSX_CHILD} > ${CONJUNCTION} > .left:matches(${LEAKING_OPERAND})`,
        `${JSX_CHILD} > ${CONJUNCTION} > ${CONJUNCTION}.left > :matches(${LEAKING_OPERAND})`,
      ].join(', '),
      message: 'A falsy number or text would render outside <Text>. Compare it, or use Boolean().',
    },
    {
      selector: 'ImportDeclaration[source.value=/^(date-fns|lodash)$/]',
      message: 'Metro bundles the whole library. Import the function by its own path.',
    },
  ],
  'react-native/no-raw-text': ['error', {skip: ['AppText', 'Button']}],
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
  {files: ['test/screens/**'], rules: {'@react-native/no-deep-imports': 'off'}},
  {files: ['index.js', 'dev/*.js', 'src/**'], ignores: ['**/*.test.js'], rules: PHONE_RULES},
  restrictImports(['index.js'], [DEV_IMPORTS]),
  restrictImports(['src/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['src/components/**'], [DEV_IMPORTS, PLATFORM_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(
    ['src/{config,context,hooks,services,theme,utils}/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, SCREEN_IMPORTS, COMPONENT_IMPORTS],
  ),
];
