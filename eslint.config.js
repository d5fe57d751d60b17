const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports point down this list. Folders on one line may import each other.
const layers = [
  ['dev', 'test'],
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['storage'],
  ['api'],
  ['constants', 'utils', 'assets'],
  ['rules'],
];
const appFolders = layers.slice(1).flat();
const entryFiles = ['index.tsx', 'Root.tsx'];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  { target: [...appFolders, ...entryFiles], from: ['server'] },
  { target: ['server', ...entryFiles], from: ['dev', 'test'] },
  { target: ['server'], from: appFolders.filter((folder) => folder !== 'rules' && folder !== 'assets') },
  { target: ['server'], from: ['assets'], except: ['questions'] },
  { target: ['app', 'components'], from: ['stores', 'storage', 'api'] },
  { target: ['hooks', 'contexts', 'stores', 'storage'], from: ['api'], except: ['services/types.ts'] },
  { target: ['components/ui'], from: ['components'], except: ['ui'] },
  { target: ['components/shared'], from: ['components'], except: ['ui', 'shared'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'max-lines': ['error', 300],
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/**', 'scripts/**', 'server/{main,check}.ts'], rules: { 'no-console': 'off' } },
]);
