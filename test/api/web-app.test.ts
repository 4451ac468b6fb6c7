import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/test-server';

async function serverWith(settings) {
	const server = await startTestServer('memory', settings);
	onTestFinished(server.stop);
	return (path) => fetch(server.url + path);
}

test('the invite page looks nothing up and reflects nothing but a code', async () => {
	const get = await serverWith({ IOS_APP_URL: 'https://apps.example.org/?a=$&&b="2"' });
	const page = await get('/i/acdefhjk).');
	expect(page.status).toBe(200);
	expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
	expect(page.headers.get('content-security-policy')).not.toMatch(/'unsafe|\*|https:/);
	const html = await page.text();
	expect(html).toContain('href="quorate://i/ACDEFHJK"');
	expect(html).toContain('href="https://apps.example.org/?a=$&amp;&amp;b=&quot;2&quot;"');

	const broken = await get('/i/%3Cscript%3Ex');
	expect(broken.status).toBe(404);
	expect(await broken.text()).not.toContain('script');
});

test('under a path, the page and the apps’ link files keep to that path', async () => {
	const get = await serverWith({
		PUBLIC_URL: 'https://example.org/vote',
		IOS_APP_ID: 'ABCDE12345.app.quorate',
		ANDROID_APP_ID: 'app.quorate',
		ANDROID_CERT_SHA256: ['14:6D'],
	});
	expect(await (await get('/')).text()).toContain('<base href="/vote/"');
	expect(await (await get('/.well-known/apple-app-site-association')).json()).toEqual({
		applinks: {
			details: [{ appIDs: ['ABCDE12345.app.quorate'], components: [{ '/': '/vote/i/*' }] }],
		},
	});
	expect(await (await get('/.well-known/assetlinks.json')).json()).toEqual([
		{
			relation: ['delegate_permission/common.handle_all_urls'],
			target: {
				namespace: 'android_app',
				package_name: 'app.quorate',
				sha256_cert_fingerprints: ['14:6D'],
			},
		},
	]);
});
