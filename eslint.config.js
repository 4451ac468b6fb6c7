import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';
import { HERMES_RULES } from './eslint.hermes.js';
import { ZONES } from './eslint.layers.js';

export default defineConfig(
	globalIgnores(['**/dist', 'test-results', 'apps/mobile/{android,ios,vendor}']),
	js.configs.recommended,
	ts.configs.recommended,
	{
		files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
		extends: [ts.configs.recommendedTypeChecked],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
			'@typescript-eslint/switch-exhaustiveness-check': 'error',
			// `async` without `await` is how a plain value meets an interface that returns a promise.
			'@typescript-eslint/require-await': 'off',
		},
	},
	{
		plugins: { 'react-hooks': reactHooks },
		languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
		rules: {
			curly: ['error', 'multi-line'],
			eqeqeq: 'error',
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
			'@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
		},
	},
	// Metro and Babel load these as CommonJS.
	{ files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

	{
		files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.js'],
		plugins: { 'import-x': importX },
		settings: {
			'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
		},
		rules: {
			'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ZONES }],
		},
	},
	{ files: ['{apps/mobile,packages/core}/src/**', 'apps/mobile/index.js'], rules: HERMES_RULES },
	{
		files: ['packages/core/src/**'],
		rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*'] }] },
	},
	{
		files: ['apps/server/src/{domain,messaging,crypto,store}/**'],
		rules: { 'no-restricted-imports': ['error', { paths: ['express', 'typeorm'] }] },
	},
);
