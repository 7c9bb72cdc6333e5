const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.*', 'src/testing/**'];
const missingInHermes = 'Missing in Hermes, although Node, Chromium and tsc all accept it.';
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.6 MB.',
};

/** Imports point one way: app → components → store → text → lib. */
function layer(files, forbidden) {
  const patterns = [
    { group: [...forbidden, '@/testing/*'], message: 'Imports point one way; see docs/architecture.md.' },
  ];
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: [iconBarrel], patterns }] },
  };
}

const ABOVE_STORE = ['@/app/*', '@/components/*'];
const ABOVE_LIB = [...ABOVE_STORE, '@/store/*', '@/text/*', '@/theme/*', 'react'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist/**', '.expo/**', 'test-results/**', 'playwright-report/**'] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      // tsc checks these, and far faster.
      'import/namespace': 'off',
    },
  },
  {
    files: ['{src,tools,plugins}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromBase64', 'toBase64', 'fromAsync', 'throwIfAborted', 'randomUUID'].map(
          (property) => ({
            property,
            message: missingInHermes,
          }),
        ),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: missingInHermes })),
        ...[
          'Segmenter',
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'DisplayNames',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: missingInHermes })),
      ],
    },
  },
  layer(['src/app/**'], []),
  layer(['src/components/**'], ['@/app/*']),
  layer(['src/components/ui/**', 'src/text/**', 'src/theme/**'], [...ABOVE_STORE, '@/store/*']),
  layer(['src/store/**'], ABOVE_STORE),
  layer(['src/lib/**'], ABOVE_LIB),
  layer(['src/lib/robot/**'], ['@/*', '../*', 'react']),
]);
