const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]

const LAYER_ZONES = [
  { target: './src', from: ['./dev', './test', './scripts'] },
  { target: './src/core', from: './src', except: ['./core'] },
  { target: ['./src/features', './src/shared', './src/app'], from: './src/infrastructure' },
  { target: ['./src/shared', './src/infrastructure'], from: './src/features' },
]

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'ios/',
      'android/',
      'assets/',
      'test-results/',
      'expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,scripts,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(NewExpression[callee.name=/\\dArray$/], CallExpression[callee.object.name=/\\dArray$/]):not([arguments.0.type="ArrayExpression"])',
          message:
            'Pass an array literal: Hermes builds an empty typed array from any other iterable.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo*', 'zustand'] },
      ],
    },
  },
  {
    files: ['dev/index.ts', 'test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
