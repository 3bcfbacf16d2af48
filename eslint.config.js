const expo = require('eslint-config-expo/flat')
const globals = require('globals')
const phoneRules = require('./test/phone/lintRules')

// Top to bottom: a layer may import only those after it.
const LAYERS = [
  ['./src/*.tsx', './src/navigation/**', './src/screens/**', './src/components/**'],
  ['./src/queries/**', './src/stores/**'],
  ['./src/lib/connection/**', './src/lib/sync/**'],
  ['./src/lib/api/**'],
  ['./src/lib/net/**', './src/lib/storage/**'],
  ['./src/lib/*.ts', './src/types/**'],
]
const [DRAWING] = LAYERS
const TESTS = ['**/*.test.*', 'test/**']

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1).flat(),
    message: 'Imports point down the layers only: see docs/architecture.md.',
  })),
  { target: DRAWING, from: LAYERS.slice(2, 5).flat(), message: 'Screens reach the server and storage through hooks.' },
  { target: LAYERS.flat(), from: './src/platform', message: 'Only an entry point imports src/platform.' },
  { target: './src', from: ['./dev', './test'], message: 'The app never imports a stand-in.' },
]

module.exports = [
  { ignores: ['**/dist', '**/.expo', '.cache', 'src/generated', 'ios', 'android', 'test-results'] },
  ...expo,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // tsc checks these, and the plugin would parse every dependency to do it again.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      ...phoneRules,
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^zod|/resolvers/zod', message: 'Use @/lib/zod.' }] }],
      'no-console': 'error',
      'no-empty': 'error',
    },
  },
  { files: ['src/lib/zod.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/lib/**', 'src/types/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native'].map((name) => ({ name, allowTypeImports: true })) },
      ],
    },
  },
]
