import { CodeRequestSchema, ProfileSchema, RefreshSchema, VerifySchema } from '@quorate/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { readClaims, signedIn } from '../../http/authentication';
import { clientAddress } from '../../http/client-address';
import { parse, pathId } from '../../http/input';
import { deleteAccount } from './delete-account';
import { presentUser, rename } from './profile';
import { selfieReader } from './selfie-upload';
import { saveSelfie, viewSelfie } from './selfies';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';
import { sendSignInCode } from './sign-in-codes';

export function accountRoutes(context: Context): Router {
	const router = Router();
	const readSelfie = selfieReader();

	router.post('/auth/phone', async (req, res) => {
		const { phone } = parse(CodeRequestSchema, req.body);
		const outcome = await sendSignInCode(context, phone, clientAddress(req));
		res.status(outcome === 'sent' ? 204 : 202).end();
	});

	router.post('/auth/verify', async (req, res) => {
		res.json(
			await signIn(context, { ...parse(VerifySchema, req.body), address: clientAddress(req) }),
		);
	});

	router.post('/auth/refresh', async (req, res) => {
		const { refreshToken, lastAccessToken } = parse(RefreshSchema, req.body);
		res.json(await refreshSession(context, refreshToken, lastAccessToken));
	});

	router.post('/auth/sign-out', async (req, res) => {
		await endSession(context, readClaims(context, req));
		res.sendStatus(204);
	});

	router.get('/me', async (req, res) => {
		res.json(presentUser(await signedIn(context, req)));
	});

	router.patch('/me', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(await rename(context, account, parse(ProfileSchema, req.body).displayName));
	});

	router.delete('/me', async (req, res) => {
		await deleteAccount(context, await signedIn(context, req));
		res.sendStatus(204);
	});

	router.post('/me/selfie', async (req, res) => {
		const account = await signedIn(context, req);
		res.json(await saveSelfie(context, account, await readSelfie(account.id, req, res)));
	});

	router.get('/selfies/:id', async (req, res) => {
		const jpeg = await viewSelfie(context, await signedIn(context, req), pathId(req.params.id));
		res.type('jpeg').send(jpeg);
	});

	return router;
}
