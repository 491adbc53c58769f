import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {curly: 'error', eqeqeq: 'error', 'no-shadow': 'error', 'prefer-const': 'error'},
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**'],
              message: 'The release must work without dev/ and test/.',
            },
          ],
        },
      ],
    },
  },
];
