import { hasSelfie, SECOND, TIMING } from '@quorate/core';
import type { Request } from 'express';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import type { Account } from '../store/records';
import type { Transaction } from '../store/store';
import { Refusal } from './refusal';

export interface Claims {
	readonly userId: string;
	readonly sessionId: string;
}

type Signer = Pick<Context, 'keys' | 'clock'>;

const epochSeconds = ({ clock }: Signer): number => Math.floor(clock.now().getTime() / SECOND);

export function signAccessToken(context: Signer, { userId, sessionId }: Claims): string {
	return jwt.sign(
		{ sub: userId, sid: sessionId, iat: epochSeconds(context) },
		context.keys.accessToken,
		{
			expiresIn: TIMING.accessTokenLifeMs / SECOND,
		},
	);
}

/** Checks the token alone. Its session may have ended since. */
export function readClaims(context: Context, req: Pick<Request, 'headers'>): Claims {
	const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
	try {
		const { sub, sid } = jwt.verify(token, context.keys.accessToken, {
			algorithms: ['HS256'],
			clockTimestamp: epochSeconds(context),
		}) as { sub: string; sid: string };
		return { userId: sub, sessionId: sid };
	} catch {
		throw new Refusal('signed_out');
	}
}

export async function accountOf({ store }: Context, { sessionId }: Claims): Promise<Account> {
	const account = await store.sessions.findAccount(sessionId);
	if (!account) throw new Refusal('signed_out');
	return account;
}

export function signedIn(context: Context, req: Pick<Request, 'headers'>): Promise<Account> {
	return accountOf(context, readClaims(context, req));
}

export function requireSelfie(account: Account): void {
	if (!hasSelfie(account.identityStatus)) throw new Refusal('selfie_required');
}

/** Runs one person's changes in turn, so that none can land after their account's deletion. */
export function asAccount<T>(
	{ store }: Context,
	{ id, phone }: Account,
	work: (tx: Transaction, current: Account) => Promise<T>,
): Promise<T> {
	return store.transaction(async (tx) => {
		await tx.lock('phone', phone);
		const [current] = await tx.users.findByPhones([phone]);
		if (current?.id !== id) throw new Refusal('signed_out');
		return work(tx, current);
	});
}
