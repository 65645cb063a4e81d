import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from the tokens in app/constants.',
};

const bareTransaction = {
  selector: 'CallExpression[callee.property.name="transaction"]',
  message: 'Use inTransaction or inSnapshot from server/database/sql.js.',
};

const neverImport = (folder) => ({
  'no-restricted-imports': ['error', { patterns: [`**/${folder}`, `**/${folder}/*`] }],
});

export default [
  { ignores: ['dist/', 'build/', 'data/', '.expo/'] },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { ignores: ['app/**', 'validation/**'], languageOptions: { globals: globals.node } },
  {
    files: ['server/**'],
    ignores: ['server/database/**'],
    rules: { 'no-restricted-syntax': ['error', bareTransaction] },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // The stand-ins export their state too, and the rule cannot follow expo-notifications' enums.
  { files: ['test/app/**', 'app/services/notifier.js'], rules: { 'import/namespace': 'off' } },
  { files: ['app/**'], ignores: ['app/constants/**'], rules: { 'no-restricted-syntax': ['error', colourLiteral] } },
  { files: ['app/**'], ignores: ['app/services/**'], rules: { 'no-restricted-imports': ['error', 'axios'] } },
  { files: ['app/services/**', 'app/components/common/**'], rules: neverImport('store') },
  { files: ['server/{controllers,ingest,jobs,models,rules,services,views}/**'], rules: neverImport('middleware') },
];
