// What Node and browsers have, and neither Hermes 250829098 nor React Native 0.86 supplies.
// After an upgrade, compare with `include/hermes/VM/NativeFunctions.def` in Hermes's source.
const GLOBALS = [
	'Atomics',
	'FinalizationRegistry',
	'Iterator',
	'SharedArrayBuffer',
	'Temporal',
	'TextDecoder',
	'WebAssembly',
	'structuredClone',
];

const STATICS = {
	AbortSignal: ['abort', 'any', 'timeout'],
	Array: ['fromAsync'],
	Map: ['groupBy'],
	Object: ['groupBy'],
	RegExp: ['escape'],
	URL: ['canParse', 'parse'],
	crypto: ['randomUUID', 'subtle'],
};

const METHODS = ['formatRange', 'formatRangeToParts', 'throwIfAborted', 'toSorted'];

const ALL_OF_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const ITERATOR =
	'CallExpression:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])';

const SYNTAX = {
	'iterator helpers': `MemberExpression[computed=false][property.name!="next"] > ${ITERATOR}.object`,
	'the v flag': 'Literal[regex.flags=/v/]',
};

const message = 'Hermes lacks it, so it would fail only on a phone.';

export const HERMES_RULES = {
	'no-restricted-globals': [
		'error',
		{ globals: GLOBALS.map((name) => ({ name, message })), checkGlobalObject: true },
	],
	'no-restricted-properties': [
		'error',
		{ object: 'Intl', allowProperties: ALL_OF_INTL, message },
		...METHODS.map((property) => ({ property, message })),
		...Object.entries(STATICS).flatMap(([object, properties]) =>
			properties.map((property) => ({ object, property, message })),
		),
	],
	'no-restricted-syntax': [
		'error',
		...Object.entries(SYNTAX).map(([name, selector]) => ({
			selector,
			message: `Hermes lacks ${name}.`,
		})),
	],
};
