import { TIMING, type Tokens } from '@quorate/core';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { signAccessToken, verifyAccessToken, type Claims } from '../../crypto/access-token';
import { accountOf, asAccount } from '../../domain/account';
import { Refusal } from '../../domain/refusal';
import type { Transaction } from '../../store/store';

function storeRefreshToken(
	{ keys, clock }: Context,
	tx: Transaction,
	sessionId: string,
	token: string,
): Promise<void> {
	return tx.refreshTokens.insert({
		hash: keys.hash('refresh-token', token),
		sessionId,
		used: false,
		expiresAt: new Date(clock.now().getTime() + TIMING.refreshTokenLifeMs),
	});
}

export async function startSession(
	context: Context,
	tx: Transaction,
	userId: string,
): Promise<Tokens> {
	const sessionId = randomUUID();
	const refreshToken = randomBytes(32).toString('base64url');
	await tx.sessions.insert({ id: sessionId, userId });
	await storeRefreshToken(context, tx, sessionId, refreshToken);
	return { accessToken: signAccessToken(context, { userId, sessionId }), refreshToken };
}

/** A phone keeps what it stored after an expiry, so it must be told of a deletion. */
async function whyEnded(context: Context, lastAccessToken: string): Promise<Refusal> {
	const claims = verifyAccessToken(context, lastAccessToken, { ignoreExpiration: true });
	const [user] = claims ? await context.store.users.findAll([claims.userId]) : [];
	return new Refusal(user?.phone === null ? 'account_deleted' : 'signed_out');
}

export async function refreshSession(
	context: Context,
	presented: string,
	lastAccessToken: string = '',
): Promise<Tokens> {
	const { store, keys, clock } = context;
	const token = await store.refreshTokens.find(keys.hash('refresh-token', presented));
	const account = token && (await store.sessions.findAccount(token.sessionId));
	if (!account || token.expiresAt <= clock.now()) throw await whyEnded(context, lastAccessToken);

	const { sessionId } = token;
	// Derived, not random, so that a refresh whose reply was lost gives the same token again.
	const refreshToken = keys.hash('refresh-successor', presented);
	const isLive = await asAccount(context, account, async (tx) => {
		if (!(await tx.refreshTokens.find(token.hash))) return false;
		const successor = await tx.refreshTokens.find(keys.hash('refresh-token', refreshToken));
		if (successor?.used) {
			// Two parties hold this sign-in, and there is no telling which is its owner.
			await tx.sessions.remove({ id: sessionId });
			return false;
		}
		await tx.refreshTokens.markUsed(token.hash);
		if (!successor) await storeRefreshToken(context, tx, sessionId, refreshToken);
		return true;
	});
	if (!isLive) throw new Refusal('signed_out');
	return { accessToken: signAccessToken(context, { userId: account.id, sessionId }), refreshToken };
}

export async function endSession(context: Context, claims: Claims): Promise<void> {
	const account = await accountOf(context, claims);
	await asAccount(context, account, (tx) => tx.sessions.remove({ id: claims.sessionId }));
}
