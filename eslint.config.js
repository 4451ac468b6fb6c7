import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const FEATURES = [
	'accounts',
	'elections',
	'participants',
	'ballots',
	'results',
	'invitations',
	'alerts',
];

/** Keeps `files` from importing these folders, or any stand-in. */
function mayNotImport(files, folders, packages = []) {
	const patterns = [
		{
			regex: `^\\.(.*/)?(${['dev', 'test', ...folders].join('|')})/`,
			message: 'Imports run only downward: see docs/architecture.md.',
		},
		{
			regex: `^(${['@quorate/(server|mobile)', ...packages].join('|')})`,
			message: 'This layer may not use it.',
		},
	];
	return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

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

	mayNotImport(['packages/core/src/**'], ['apps'], ['node:', 'react']),
	mayNotImport(['apps/mobile/src/**', 'apps/mobile/index.js'], ['server']),
	mayNotImport(['apps/mobile/src/*', 'apps/mobile/src/!(device)/**'], ['server', 'native']),
	mayNotImport(['apps/server/src/*'], ['mobile', 'database']),
	mayNotImport(['apps/server/src/main.ts'], ['mobile']),
	mayNotImport(['apps/server/src/*/**/*.ts'], ['mobile', 'database', 'lifecycle', ...FEATURES]),
	mayNotImport([`apps/server/src/{${FEATURES}}/*.ts`], ['mobile', 'database', ...FEATURES]),
);
