const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// Highest layer first. A layer imports only from itself and the layers below it.
const LAYERS = [['screens'], ['components', 'hooks'], ['stores'], ['services'], ['domain']]
const PRODUCTION_PATHS = [...LAYERS.flat(), 'localization', 'App.js', 'index.js']

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: screens, components and hooks, stores, services, domain.',
}))

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: LAYERS.slice(0, 2).flat(),
              from: 'services',
              message: 'Only stores call services.',
            },
            {
              target: PRODUCTION_PATHS,
              from: ['dev', 'test', 'scripts', 'bridge'],
              message: 'Production code must build without development files.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**', 'stores/**', 'services/{receiver,solar,storage}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@shopify/|nativewind)',
              message: 'This directory must load in plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      'createMetroConfig.js',
      'dev/*.config.js',
      'bridge/**',
      'scripts/**',
      'test/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Without await, a failing property passes.',
        },
      ],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
])
