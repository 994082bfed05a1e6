const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each directory of `src/` may import only the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'effects',
  'stores',
  'ledClock',
  'storage',
  'services',
  'domain',
  'ui',
  'theme',
];
const NON_VISUAL_LAYERS = ['effects', 'stores', 'ledClock', 'storage', 'services', 'domain'];

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...LAYERS.slice(index + 1), 'navigation/routes.ts'].map((path) => `./${path}`),
    message: 'Imports point down the layer list in docs/architecture.md.',
  })),
  {
    target: NON_VISUAL_LAYERS.map((layer) => `./src/${layer}`),
    from: ['./src/ui', './src/theme'],
    message: 'Only components import ui/ and theme/.',
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test-support'],
    message: 'Production code does not import dev/ or test-support/.',
  },
];

const deviceLibraries = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    'react-native-ble-plx',
    '@react-native-async-storage/*',
  ],
  message: 'Only services/ imports a library that touches a device capability.',
};
const frameworks = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*', 'zustand'],
  message: 'domain/ is pure TypeScript.',
};
const packageRoots = ['@expo/vector-icons', 'date-fns'].map((name) => ({
  name,
  message: 'Import by subpath: the package root adds all of the package to the bundle.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths: packageRoots, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the plugin's versions parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  restrictImports(['src/**', 'App.tsx'], [deviceLibraries]),
  restrictImports(['src/services/**'], []),
  restrictImports(['src/domain/**'], [frameworks]),
]);
