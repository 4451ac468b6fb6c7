import type { IsoTime } from '../time';

export const IDENTITY_STATUSES = [
	'unverified',
	'phone_ok',
	'pending_selfie_ok',
	'verified',
] as const;

export type IdentityStatus = (typeof IDENTITY_STATUSES)[number];

export const UNNAMED_MEMBER = 'Member';
export const FORMER_MEMBER = 'Former member';

export interface User {
	readonly id: string;
	readonly phone: string;
	readonly displayName: string;
	readonly selfieUrl: string | null;
	readonly identityStatus: IdentityStatus;
	readonly createdAt: IsoTime;
}

export interface Tokens {
	readonly accessToken: string;
	readonly refreshToken: string;
}

export interface SignIn extends Tokens {
	readonly user: User;
}

/** Creating, joining and voting need this. */
export function hasSelfie(status: IdentityStatus): boolean {
	return status === 'pending_selfie_ok' || status === 'verified';
}
