import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { portraitJpeg, selfieForm } from '../../dev/samples/api-client';
import { portraitSvg } from '../../dev/samples/portrait';
import { newPhone } from '../support/people';
import { expectInvalid, serverForFile, statusOf } from './suite';

const server = await serverForFile();
const blank = (width, height, background = 'white') =>
	sharp({ create: { width, height, channels: 3, background } });
const upload = (person, image) => person.call('POST /me/selfie', selfieForm(image));

test('signing up leaves the account that other tests start from', async () => {
	const [signedUp, enrolled] = [await server.member('Ana', newPhone()), await server.member('Ana')];
	const text = expect.any(String);
	const own = { id: text, phone: text, selfieUrl: text, createdAt: text };
	expect(await enrolled.ok('GET /me')).toEqual({ ...(await signedUp.ok('GET /me')), ...own });
});

test('a name is trimmed, composed and counted in code points', async () => {
	const person = await server.signIn();
	expect((await person.ok('PATCH /me', { displayName: ' Zoe\u0308 ' })).displayName).toBe('Zoë');
	await person.ok('PATCH /me', { displayName: '😀'.repeat(40) });
	for (const displayName of ['', '\u200b', 'x'.repeat(41), 'a\0b', 'a\ud800', 7]) {
		await expectInvalid(person.call('PATCH /me', { displayName }), 'displayName');
	}
	expect((await person.ok('GET /me')).displayName).toBe('😀'.repeat(40));
});

test('a selfie is stored upright, square and without metadata', async () => {
	const person = await server.signIn();
	const blackOnTheLeft = await blank(1200, 800)
		.composite([{ input: await blank(600, 800, 'black').png().toBuffer(), left: 0, top: 0 }])
		.withExif({ IFD0: { Artist: 'private' } })
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();
	const { body: user } = await upload(person, blackOnTheLeft);
	expect(user.identityStatus).toBe('pending_selfie_ok');

	const stored = sharp(await person.ok(`GET ${user.selfieUrl}`));
	const { format, width, height, exif } = await stored.metadata();
	expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 640, height: 640 });
	const topRight = (await stored.greyscale().raw().toBuffer())[639];
	expect(topRight).toBeLessThan(20);
});

test('a retake replaces the old photo and its address', async () => {
	const person = await server.member();
	const before = (await person.ok('GET /me')).selfieUrl;
	const after = (await upload(person, await portraitJpeg(1))).body.selfieUrl;
	expect(await statusOf(person.call(`GET ${before}`))).toBe(404);
	expect(await statusOf(person.call(`GET ${after}`))).toBe(200);
});

test('anything but a whole JPEG is refused, and the old selfie stays', async () => {
	const person = await server.member();
	const before = await person.ok('GET /me');
	const jpeg = await portraitJpeg(1);
	for (const image of [
		Buffer.from(portraitSvg(1)),
		Buffer.from('hello'),
		Buffer.alloc(0),
		jpeg.subarray(0, jpeg.length / 2),
	]) {
		await expectInvalid(upload(person, image), 'selfie');
	}
	await expectInvalid(person.call('POST /me/selfie', {}), 'selfie');
	await expectInvalid(person.call('POST /me/selfie', new FormData()), 'selfie');
	expect(await person.ok('GET /me')).toEqual(before);
});

test('a selfie is limited to 10 MB and 50 megapixels', async () => {
	const person = await server.signIn();
	const padded = async (bytes) => Buffer.concat([await portraitJpeg(1)], bytes);
	expect(await statusOf(upload(person, await padded(10 * 2 ** 20 - 1)))).toBe(200);
	expect(await statusOf(upload(person, await padded(10 * 2 ** 20 + 1)))).toBe(413);
	expect(await statusOf(upload(person, await padded(12 * 2 ** 20)))).toBe(413);
	expect(await statusOf(upload(person, await blank(7100, 7100).jpeg().toBuffer()))).toBe(413);
});

test('an account has five uploads under way at most, and one that is cut frees its place', async () => {
	const [person, other] = [await server.signIn(), await server.signIn()];
	const jpeg = await portraitJpeg(1);
	const headers = { ...person.headers, 'content-type': 'multipart/form-data; boundary=b' };
	const stalled = Array.from({ length: 5 }, () =>
		request(`${server.url}/me/selfie`, { method: 'POST', headers }).on('error', () => {}),
	);
	for (const one of stalled) await new Promise((sent) => one.write('--b\r\n', sent));
	expect(await statusOf(upload(other, jpeg))).toBe(200);
	expect(await statusOf(upload(person, jpeg))).toBe(429);
	for (const one of stalled) one.destroy();
	await expect.poll(() => statusOf(upload(person, jpeg))).toBe(200);
});

test('a progressive JPEG is taken, unless it repeats a scan hundreds of times', async () => {
	const person = await server.signIn();
	const jpeg = await blank(64, 64).jpeg({ progressive: true }).toBuffer();
	expect(await statusOf(upload(person, jpeg))).toBe(200);

	const scan = Buffer.from(jpeg.subarray(jpeg.lastIndexOf('ffda', undefined, 'hex'), -2));
	// Marked as a first pass, it can be repeated without a warning from the decoder.
	scan[9] = 0;
	const endless = Buffer.concat([
		jpeg.subarray(0, -2),
		...Array(300).fill(scan),
		jpeg.subarray(-2),
	]);
	await expectInvalid(upload(person, endless), 'selfie');
});
