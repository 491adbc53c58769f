// Built-ins of Node and browsers that the app must not rely on Hermes or React Native to provide.
// ESLint refuses them in the app's code, and the screen tests run its libraries without them.
const listMembers = (owner, names) => names.map(name => [owner, name]);

module.exports = {
  MISSING_GLOBALS: [
    'BroadcastChannel',
    'MessageChannel',
    'ReadableStream',
    'structuredClone',
    'TextDecoder',
  ],
  MISSING_STATICS: [
    ...listMembers('Array', ['fromAsync']),
    ...listMembers('Intl', [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ]),
    ...listMembers('Map', ['groupBy']),
    ...listMembers('Object', ['groupBy']),
    ...listMembers('Promise', ['try', 'withResolvers']),
  ],
  MISSING_METHODS: [
    ...listMembers('Array', ['toReversed', 'toSorted', 'toSpliced', 'with']),
    ...listMembers('Set', ['difference', 'intersection', 'isSubsetOf', 'isSupersetOf', 'union']),
    ...listMembers('String', ['isWellFormed', 'toWellFormed']),
  ],
};
