// A layer imports only from the layers that follow it.
const LAYERS = [
  'routes',
  'screens',
  'hooks',
  'providers',
  'components',
  'context',
  'redux',
  'domain',
  'services',
  'constants',
  'theme',
];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['/android', '/ios', '/build', '/coverage', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        pathGroups: [{pattern: '{~*,~*/**}', group: 'internal'}],
        pathGroupsExcludedImportTypes: [],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message:
          'Import lucide-react-native/icons/<name>; the package root adds 2.3 MB of bytecode.',
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...upwardImportZones,
              {target: './src', from: ['./dev', './test', './bench']},
              {target: './src/components', from: './src/redux'},
              {target: './src/!(services)/**', from: './src/services'},
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          {name: 'structuredClone', message: HERMES_MESSAGE},
          {name: 'TextDecoder', message: HERMES_MESSAGE},
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        ],
      },
    },
    {
      files: [
        'dev/**',
        'test/**',
        'bench/**',
        'scripts/**',
        '*.test.js',
        '*.config.js',
      ],
      env: {browser: true, node: true, jest: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
