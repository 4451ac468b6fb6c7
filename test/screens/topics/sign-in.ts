import crypto from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { newPhone } from '../../support/people';
import { launch, sees, server, tap, type } from '../phone';
import { scriptedDevice } from '../scripted-device';

test('the code 012345 works, and the tokens go to the vault alone', async () => {
	const device = await launch();
	const digits = [0, 1, 2, 3, 4, 5];
	const random = jest.spyOn(crypto, 'randomInt').mockImplementation(() => digits.shift());
	await type('Phone number', newPhone());
	await tap('Send code');
	await type('6-digit code', '012345');
	random.mockRestore();
	await sees('Take a selfie');

	const { accessToken, refreshToken } = JSON.parse(device.seen.secret);
	for (const token of [accessToken, refreshToken]) {
		expect([...device.seen.stored.values()].join()).not.toContain(token);
	}
});

test('tokens that outlive a reinstall sign nobody in', async () => {
	const device = scriptedDevice();
	await device.tokenVault.write(JSON.stringify((await server.member()).signIn));
	await launch(null, device);
	await sees('Welcome to Quorate');
});

test('a failed text and a reached limit each say what to do', async () => {
	const phone = newPhone();
	await launch();
	await type('Phone number', phone);
	server.sms.failsFor = () => true;
	await tap('Send code');
	await sees(/could not be sent. Try again/);

	server.sms.failsFor = () => false;
	for (let sent = 0; sent < 10; sent += 1) await server.signIn(phone);
	await tap('Send code');
	await sees(/Too many tries. Wait (23 hours|1 day)/);
});
