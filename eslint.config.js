const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const TEST_FILES = ['**/*.test.{ts,tsx}']

const DEV_IMPORTS = {
  group: ['**/dev/**', '@dev/*', '@test/*'],
  message: 'Shipped code imports nothing from dev/ or test/.',
}

const BUNDLE_SIZE_IMPORTS = [
  { name: 'zod', message: 'Import zod/mini.' },
  { name: 'date-fns', message: 'Import one function by path, such as date-fns/addMonths.' },
  { name: 'date-fns/locale', message: 'Import one locale by path.' },
  { name: '@expo/vector-icons', message: 'Use @/components/Icon.' },
]

const INTL_MISSING_FROM_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]

const restrictImports = (directories, forbiddenImports = []) => ({
  files: directories.map((directory) => `mobile/${directory}/**/*.{ts,tsx}`),
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: BUNDLE_SIZE_IMPORTS, patterns: [DEV_IMPORTS, ...forbiddenImports] },
    ],
  },
})

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', '**/.venv/', 'dev/.data/']),
  expoConfig,
  {
    rules: {
      // tsc already resolves every import and export, and these rules are the slowest.
      'import/export': 'off',
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_MISSING_FROM_HERMES.map((property) => ({ object: 'Intl', property })),
        { property: 'formatToParts', message: 'Hermes on iOS lacks formatToParts.' },
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        { object: 'Alert', property: 'alert', message: 'Use useConfirmation.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS lacks this Intl.NumberFormat option.',
        },
      ],
    },
  },
  restrictImports(['src']),
  restrictImports(
    ['src/store', 'src/sync', 'src/services', 'src/importers', 'src/exporters'],
    [{ group: ['@/screens/*', '@/navigation/*'], message: 'Only screens import screens.' }],
  ),
  restrictImports(
    ['src/domain'],
    [
      {
        group: ['react', 'react-native*', 'expo*', '@/*/*', '!@/domain/*'],
        message: 'domain/ holds pure functions and imports only domain/.',
      },
    ],
  ),
])
