const DEV_SERVER_URL = 'http://127.0.0.1:4000';

/**
 * The server address to build into the app. Throws where the app could not use it.
 *
 * @param {string | undefined} setting The value of QUORATE_SERVER_URL.
 * @param {boolean} isRelease
 * @returns {string} The address, without a trailing slash.
 */
function resolveServerUrl(setting, isRelease) {
	if (!setting) {
		if (!isRelease) return DEV_SERVER_URL;
		throw new Error('A release build needs QUORATE_SERVER_URL, such as https://vote.example.org');
	}

	const schemes = isRelease ? ['https://'] : ['http://', 'https://'];
	const url = URL.parse(setting);
	if (!url || !schemes.includes(`${url.protocol}//`)) {
		throw new Error(
			`QUORATE_SERVER_URL must be an address that starts with ${schemes.join(' or ')}`,
		);
	}

	const address = url.origin + url.pathname;
	if (url.href !== address) {
		throw new Error('QUORATE_SERVER_URL must have no user name, password, query or fragment');
	}
	return address.replace(/\/+$/, '');
}

module.exports = { resolveServerUrl };
