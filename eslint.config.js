const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/setup.tsx'];

const BUNDLE_SIZE_RESTRICTIONS = [
  { name: '@expo/vector-icons', message: 'The barrel bundles every font. Use components/Icon.' },
  { name: '@expo-google-fonts/inter', message: 'The barrel bundles every weight. Use a subpath.' },
  {
    name: 'kysely',
    allowTypeImports: true,
    message: 'hermesc cannot compile the ESM build. Import values from lib/database/kysely.',
  },
];

/** Forbids `files` from importing the `layers` of src/, and any development or test code. */
function restrictImports(files, layers, { allowTypeImports = false } = {}) {
  const patterns = [
    { group: ['@dev/*', '@test/*', '**/dev/*'], message: 'The app must not import dev code.' },
    ...layers.map((layer) => ({
      group: [layer, `${layer}/*`],
      allowTypeImports,
      message: 'Imports flow screen -> store -> repository | service -> domain.',
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BUNDLE_SIZE_RESTRICTIONS, patterns },
      ],
    },
  };
}

const UI_LAYERS = ['@/screens', '@/components', '@/hooks', '@/navigation'];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', '**/generated']),
  expoConfig,
  {
    // The TypeScript compiler already checks these, and they dominate lint time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/screens/**'], ['@/lib/database'], { allowTypeImports: true }),
  restrictImports(['src/components/**', 'src/hooks/**'], ['@/screens', '@/lib/database']),
  restrictImports(['src/store/**'], UI_LAYERS),
  restrictImports(['src/lib/**'], [...UI_LAYERS, '@/store']),
  restrictImports(
    ['src/lib/domain/**'],
    [...UI_LAYERS, '@/store', '@/lib/database', '@/lib/services', '@/lib/api', '@/lib/theme'],
  ),
]);
