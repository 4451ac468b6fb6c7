import { SECOND, TIMING } from '@quorate/core';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';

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

/** Null unless the token is ours and still good. */
export function verifyAccessToken(
	context: Signer,
	token: string,
	{ ignoreExpiration }: Pick<jwt.VerifyOptions, 'ignoreExpiration'> = {},
): Claims | null {
	try {
		const { sub, sid } = jwt.verify(token, context.keys.accessToken, {
			algorithms: ['HS256'],
			ignoreExpiration,
			clockTimestamp: epochSeconds(context),
		}) as { sub: string; sid: string };
		return { userId: sub, sessionId: sid };
	} catch {
		return null;
	}
}
