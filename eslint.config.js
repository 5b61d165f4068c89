import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Each part imports only from itself and from those after it. A part that is not listed is an error.
const LAYERS = {
  'apps/mobile/src': [
    ...['App.tsx', 'shell', 'screens'],
    ...[
      'home',
      'reply',
      'results',
      'matches',
      'history',
      'profile',
      'practice',
      'tips',
      'settings',
    ],
    ...['components', 'forms', 'calls', 'sessions', 'paste', 'routes.ts'],
    ...['state', 'storage', 'api', 'native'],
  ],
  'apps/server/src': ['http', 'limits', 'generation', 'screenshots', 'model'],
};

const layerZones = Object.entries(LAYERS).flatMap(([root, parts]) => {
  const unlisted = readdirSync(new URL(root, import.meta.url), { withFileTypes: true }).find(
    entry => entry.isDirectory() && !parts.includes(entry.name)
  );
  if (unlisted) throw new Error(`Give ${root}/${unlisted.name} its place in LAYERS.`);
  const paths = parts.map(part => `./${root}/${part}`);
  return paths.slice(1).map((target, at) => ({
    target,
    from: paths.slice(0, at + 1),
    message: 'Imports point one way: see docs/ARCHITECTURE.md.',
  }));
});

const shippedCodeZones = [
  {
    target: ['./apps/mobile/src', './apps/mobile/index.js', './apps/server/src'],
    from: [
      ...['mobile', 'server'].flatMap(app => [`./apps/${app}/dev`, `./apps/${app}/test`]),
      ...['./bench', './e2e', './evals', './scripts'],
    ],
    message: 'Shipped code is handed its stand-ins by a dev entry point.',
  },
  { target: './packages', from: './apps' },
  { target: './apps/mobile/src', from: './apps/server' },
  { target: './apps/server/src', from: './apps/mobile' },
];

const missingInHermes = { message: 'Hermes lacks this, though Node and Chromium have it.' };

export default defineConfig(
  globalIgnores(['**/dist', 'apps/mobile/{android,ios,vendor}', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...shippedCodeZones] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}', 'packages/design/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    // These include what the React Compiler needs of a component.
    rules: reactHooks.configs.flat.recommended.rules,
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone'].map(name => ({ name, ...missingInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(property => ({
            object: 'Intl',
            property,
          })),
          { object: 'AbortSignal', property: 'timeout' },
          { property: 'toSorted' },
          { property: 'groupBy' },
        ].map(rule => ({ ...rule, ...missingInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', ...missingInHermes },
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/phone/**/*.{js,ts,tsx}'],
    languageOptions: { globals: { ...globals.jest, __DEV__: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
);
