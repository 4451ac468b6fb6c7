import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

type HashPurpose =
	| 'secret-check'
	| 'phone'
	| 'sign-in-code'
	| 'refresh-token'
	| 'refresh-successor'
	| 'counter'
	| 'mark'
	| 'return';

export interface Keys {
	readonly accessToken: KeyObject;
	ballotBox(electionId: string): KeyObject;
	/** A keyed hash, which nobody can test guesses against without the secret. */
	hash(purpose: HashPurpose, ...parts: readonly string[]): string;
}

/** Stored data depends on these labels: changing one makes it unreadable. */
export function deriveKeys(secret: string): Keys {
	const derive = (label: string): KeyObject =>
		createSecretKey(Buffer.from(hkdfSync('sha256', secret, 'quorate', label, 32)));
	const hashKey = derive('hash');
	return {
		accessToken: derive('access-token'),
		ballotBox: (electionId) => derive(`ballot-box:${electionId}`),
		hash: (...parts) =>
			createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url'),
	};
}
