import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/__tests__/**', 'tests/**'];

/** Each layer may import only the layers after it, and `ui`. */
const layers = ['app', 'navigation', 'screens', 'features', 'stores', 'core'];

function restrictImports(files, forbiddenLayers) {
  const layerPatterns = forbiddenLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/`,
    allowTypeImports: layer === 'navigation' && files.startsWith('src/screens/'),
    message: `Imports point one way: ${layers.join(' → ')}. ui imports none of them.`,
  }));
  const developmentPattern = {
    regex: '^(\\.\\.?/)+(dev|tests)/',
    message: 'The shipped app must not import from dev/ or tests/.',
  };
  return {
    files: [files],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentPattern, ...layerPatterns] }],
    },
  };
}

const hermesMessage = 'Hermes does not implement this API, or implements it incorrectly.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'out', 'plugin/vendor']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['plugin/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams', 'crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: hermesMessage,
        })),
        ...['window', 'document', 'process', 'Buffer', 'fetch'].map(name => ({
          name,
          message: 'Use PlatformServices or the ApiClient.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'z', property: 'url' },
        ].map(restriction => ({ ...restriction, message: hermesMessage })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...testFiles, 'src/ui/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6,8}$|rgba?\\()/i]',
          message: 'Colours come from src/ui/tokens.ts.',
        },
      ],
    },
  },
  restrictImports('index.js', []),
  restrictImports('src/ui/**', layers),
  layers.map((layer, index) => restrictImports(`src/${layer}/**`, layers.slice(0, index))),
);
