const { resolveServerUrl } = require('./server-url');

/** @type {import('@babel/core').ConfigFunction} */
module.exports = (api) => {
	const setting = api.cache.using(() => process.env.QUORATE_SERVER_URL);
	const serverUrl = resolveServerUrl(setting, api.env('production'));

	return {
		presets: ['module:@react-native/babel-preset'],
		plugins: ['react-native-worklets/plugin'],
		overrides: [
			{
				test: './index.js',
				plugins: [['transform-define', { 'process.env.QUORATE_SERVER_URL': serverUrl }]],
			},
		],
	};
};
