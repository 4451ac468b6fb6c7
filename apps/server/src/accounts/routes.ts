import { CodeRequestSchema, ProfileSchema, RefreshSchema, VerifySchema } from '@quorate/core';
import type { IRouter } from 'express';
import type { Context } from '../context';
import { readClaims, signedIn } from '../http/authentication';
import { clientAddress } from '../http/client-address';
import { parse, pathId } from '../http/input';
import { deleteAccount } from './delete-account';
import { presentUser, rename } from './profile';
import { readSelfie } from './selfie-upload';
import { saveSelfie, viewSelfie } from './selfies';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';
import { sendSignInCode } from './sign-in-codes';

export function addAccountRoutes(app: IRouter, context: Context): void {
	app.post('/auth/phone', async (req, res) => {
		await sendSignInCode(context, parse(CodeRequestSchema, req.body).phone, clientAddress(req));
		res.sendStatus(204);
	});

	app.post('/auth/verify', async (req, res) => {
		res.json(
			await signIn(context, { ...parse(VerifySchema, req.body), address: clientAddress(req) }),
		);
	});

	app.post('/auth/refresh', async (req, res) => {
		res.json(await refreshSession(context, parse(RefreshSchema, req.body).refreshToken));
	});

	app.post('/auth/sign-out', async (req, res) => {
		await endSession(context, readClaims(context, req));
		res.sendStatus(204);
	});

	app.get('/me', async (req, res) => {
		res.json(presentUser(await signedIn(context, req)));
	});

	app.patch('/me', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(await rename(context, account, parse(ProfileSchema, req.body).displayName));
	});

	app.delete('/me', async (req, res) => {
		await deleteAccount(context, await signedIn(context, req));
		res.sendStatus(204);
	});

	app.post('/me/selfie', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(await saveSelfie(context, account, await readSelfie(req, res)));
	});

	app.get('/selfies/:id', async (req, res) => {
		const jpeg = await viewSelfie(context, await signedIn(context, req), pathId(req.params.id));
		res.type('jpeg').send(jpeg);
	});
}
