const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory under `src/` may import only the directories before it. */
const LAYERS = [
  'lib',
  'db',
  'services',
  'core',
  'ui',
  'hooks',
  'components',
  'screens',
  'root',
  'app',
  'platform',
];
const NON_PRODUCTION_DIRECTORIES = ['./dev', './test', './e2e', './scripts', './bench'];

const toLayerPath = (layer) => `./src/${layer}`;

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: toLayerPath(layer),
    from: LAYERS.slice(index + 1).map(toLayerPath),
  })),
  { target: toLayerPath('ui'), from: ['db', 'services', 'core'].map(toLayerPath) },
  {
    target: toLayerPath('platform'),
    from: ['hooks', 'components', 'screens', 'root', 'app'].map(toLayerPath),
  },
  ...readdirSync(path.join(__dirname, 'src/screens')).map((subject) => ({
    target: `./src/screens/${subject}`,
    from: './src/screens',
    except: [`./${subject}`],
  })),
  { target: ['./src', './index.tsx'], from: NON_PRODUCTION_DIRECTORIES },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  {
    rules: {
      // TypeScript reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      // Prettier turns a space between two JSX children into this literal.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native accepts a string child only inside a Text component.',
        },
      ],
    },
  },
  {
    files: ['src/{lib,db,services,core}/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react-native)($|[-/])', allowTypeImports: true }] },
      ],
    },
  },
]);
