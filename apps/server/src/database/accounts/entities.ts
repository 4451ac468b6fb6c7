import type {
	RefreshTokenRecord,
	SelfieRecord,
	SessionRecord,
	SignInCodeRecord,
	UserRecord,
} from '../../store/accounts';
import { boolean, integer, nullable, primary, table, text, time, uuid } from '../table';

export const Users = table<UserRecord>('users', {
	id: primary(uuid),
	phone: nullable(text),
	displayName: text,
	identityStatus: text,
	selfieId: nullable(uuid),
	createdAt: time,
});

export const Selfies = table<SelfieRecord>('selfies', {
	userId: primary(uuid),
	id: uuid,
	jpeg: { type: 'bytea' },
});

export const SignInCodes = table<SignInCodeRecord>('sign_in_codes', {
	id: primary(uuid),
	phoneHash: text,
	codeHash: text,
	wrongTries: integer,
	sentAt: time,
	expiresAt: time,
});

export const Sessions = table<SessionRecord>('sessions', { id: primary(uuid), userId: uuid });

export const RefreshTokens = table<RefreshTokenRecord>('refresh_tokens', {
	hash: primary(text),
	sessionId: uuid,
	used: boolean,
	expiresAt: time,
});
