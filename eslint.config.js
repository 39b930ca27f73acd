import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Forbids `folder` from importing the named top-level folders, by path or by workspace name. */
function keepApart(folder, others) {
  const rule = (names) => ({
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^((\\.\\./)+|@maplehound/)(${names.join('|')})(/|$)`,
            message: `${folder}/ must work without ${names.join(', ')}.`,
          },
        ],
      },
    ],
  });
  return [
    { files: [`${folder}/**/*.js`], rules: rule([...others, 'dev', 'test']) },
    { files: [`${folder}/**/*.test.js`], rules: rule([...others, 'dev']) },
  ];
}

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**/*.js', 'dev/app/**/*.js', 'test/app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['app/**/*.test.js', 'test/app/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/browser/**/*.js', 'server/src/care/public/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/src/**/*.js', 'server/src/**/*.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
        {
          selector: "CallExpression[callee.property.name='pluck'] > Literal[value=/[A-Z]/]",
          message: 'Knex plucks before names become camelCase. Give the snake_case name.',
        },
      ],
    },
  },
  ...keepApart('app', ['server']),
  ...keepApart('server', ['app']),
  ...keepApart('rules', ['app', 'server']),
];
