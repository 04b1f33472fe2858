const HERMES_MESSAGE = 'Hermes does not implement this API.';
const PLATFORM_MESSAGE = 'src/ uses no browser or network API; add a member to Services instead.';

const HERMES_MISSING_GLOBALS = ['TextDecoder', 'structuredClone', 'crypto', 'Buffer'];
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
];
const HERMES_MISSING_PROPERTIES = [
  ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(property => ({
    object: 'Intl',
    property,
  })),
  ...['formatToParts', 'toSorted', 'groupBy'].map(property => ({ property })),
];

const OUTSIDE_SRC = {
  group: ['**/dev/**', '**/desktop/**', '**/test/**'],
  message: 'src/ does not import dev/, desktop/ or test/.',
};
const DEVICE_ADAPTERS = { group: ['**/device/**'], message: 'Only index.js imports the device adapters.' };
const NAVIGATORS = {
  group: ['**/navigation/*', '!**/navigation/routes'],
  message: 'Components import only the route types from navigation/.',
};
const VIEWS = { group: ['**/component/**', '**/navigation/**'], message: 'api/ does not import views.' };
const OUTSIDE_CALCULATION = {
  group: ['react', 'react-*', '../*', '!../material', '../material/*', '!../material/builtInMaterials'],
  message: 'calculation/ imports only the built-in materials.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_SRC, DEVICE_ADAPTERS, ...patterns] }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'build', 'dist', 'ios', 'test-results'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    // Layout that depends on data (layer thickness, measured width) is an inline style.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['src/**', 'desktop/**', 'dev/**', 'scripts/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
          ...BROWSER_GLOBALS.map(name => ({ name, message: PLATFORM_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    restrictImports('src', []),
    restrictImports('src/component', [NAVIGATORS]),
    restrictImports('src/api', [VIEWS]),
    restrictImports('src/api/calculation', [OUTSIDE_CALCULATION]),
  ],
};
