import type { Request } from 'express';
import type { Context } from '../context';
import { verifyAccessToken, type Claims } from '../crypto/access-token';
import { accountOf } from '../domain/account';
import { Refusal } from '../domain/refusal';
import type { Account } from '../store/accounts';
import { requireWaiting } from './overload';

/** Checks the token alone. Its session may have ended since. */
export function readClaims(context: Context, req: Pick<Request, 'headers'>): Claims {
	const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
	const claims = verifyAccessToken(context, token);
	if (!claims) throw new Refusal('signed_out');
	return claims;
}

export async function signedIn(
	context: Context,
	req: Pick<Request, 'headers' | 'method' | 'socket'>,
): Promise<Account> {
	const account = await accountOf(context, readClaims(context, req));
	// Under overload, this first trip to the database is where a request waits.
	if (req.method === 'GET') requireWaiting(req);
	return account;
}
