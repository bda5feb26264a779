const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_DIRECTORIES = ['adapters', 'components', 'db', 'hooks', 'routes', 'services', 'types', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  {target: [...APP_DIRECTORIES, 'contract', 'index.ts'], from: ['dev', 'test', 'server']},
  {target: ['server', 'contract'], from: [...APP_DIRECTORIES, 'dev', 'test']},
  {target: 'dev', from: ['test', 'server']},
  {target: ['components', 'routes', 'hooks'], from: ['db', 'adapters']},
  {target: 'hooks', from: 'components/screens'},
  {target: ['services', 'db', 'utils', 'types'], from: ['components', 'routes', 'hooks', 'adapters']},
  {target: ['db', 'utils', 'adapters'], from: ['services', 'components', 'hooks']},
];

const apisMissingInHermes = [
  {property: 'toSorted'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'crypto', property: 'getRandomValues'},
].map((api) => ({...api, message: 'Hermes does not implement this API.'}));

const syntaxBannedInApp = [
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a function-valued style on native. Use active: classes.',
  },
  {selector: 'BinaryExpression > Literal[value="web"]', message: 'Browser-specific code belongs in dev/.'},
];

module.exports = defineConfig([
  globalIgnores(['**/dist', 'screenshots', 'test-results', 'android', 'ios', '**/.expo', '**/migrations']),
  expoConfig,
  {
    rules: {curly: 'error', eqeqeq: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error'},
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The absolute path makes packages count as external in dev/ too, which has a package.json of its own.
    settings: {'import/resolver': {typescript: true}, 'import/external-module-folders': [`${__dirname}/node_modules`]},
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{pattern: '@/**', group: 'internal'}],
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      // TypeScript checks these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parser: typescriptEslint.parser, parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', {zones: importZones}],
    },
  },
  {
    files: [`{${APP_DIRECTORIES.join(',')},contract}/**/*.{ts,tsx}`, 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...apisMissingInHermes],
      'no-restricted-syntax': ['error', ...syntaxBannedInApp],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
]);
