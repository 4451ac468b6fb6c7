import type {
	Counter,
	RefreshTokenRecord,
	SelfieRecord,
	SessionRecord,
	SignInCodeRecord,
	UserRecord,
} from '../../store/accounts';
import {
	boolean,
	idIn,
	integer,
	nullable,
	primary,
	table,
	text,
	time,
	unique,
	uuid,
} from '../table';

export const Users = table<UserRecord>('users', {
	id: primary(uuid),
	phone: unique(nullable(text)),
	displayName: text,
	identityStatus: text,
	selfieId: nullable(uuid),
	createdAt: time,
});

export const Selfies = table<SelfieRecord>('selfies', {
	userId: primary(idIn('users')),
	id: unique(uuid),
	jpeg: { type: 'bytea' },
});

export const SignInCodes = table<SignInCodeRecord>(
	'sign_in_codes',
	{
		id: primary(uuid),
		phoneHash: text,
		codeHash: text,
		wrongTries: integer,
		sentAt: time,
		expiresAt: time,
	},
	{ indices: [{ columns: ['phoneHash', 'sentAt'] }] },
);

export const Sessions = table<SessionRecord>(
	'sessions',
	{ id: primary(uuid), userId: idIn('users') },
	{ indices: [{ columns: ['userId'] }] },
);

export const RefreshTokens = table<RefreshTokenRecord>(
	'refresh_tokens',
	{
		hash: primary(text),
		sessionId: idIn('sessions', 'CASCADE'),
		used: boolean,
		expiresAt: time,
	},
	{ indices: [{ columns: ['sessionId'] }, { columns: ['expiresAt'] }] },
);

export const Counters = table<Counter>('counters', {
	key: primary(text),
	count: integer,
	expiresAt: time,
});
