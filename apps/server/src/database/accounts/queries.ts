import { Any, LessThanOrEqual, type EntityManager } from 'typeorm';
import type { Account, AccountTables } from '../../store/accounts';
import { batchedByKey } from '../../store/batched';
import { selectList } from '../table';
import { Counters, RefreshTokens, Selfies, Sessions, SignInCodes, Users } from './entities';

const ACCOUNTS_OF_SESSIONS = `
	SELECT ${selectList(Users, 'u')} FROM unnest($1::uuid[]) WITH ORDINALITY AS asked (id, turn)
	LEFT JOIN LATERAL (
		SELECT * FROM users WHERE id = (SELECT user_id FROM sessions WHERE id = asked.id) LIMIT 1
	) u ON true
	ORDER BY turn`;

const ADD_TO_COUNTERS = `
	INSERT INTO counters AS c
	SELECT key, greatest($2, 0), expires_at
	FROM unnest($1::text[], $4::timestamptz[]) WITH ORDINALITY AS asked (key, expires_at, turn)
	ORDER BY turn
	ON CONFLICT (key) DO UPDATE SET
		count = CASE WHEN c.expires_at > $3 THEN greatest(c.count + $2, 0) ELSE excluded.count END,
		expires_at = CASE WHEN c.expires_at > $3 AND c.count > 0 THEN c.expires_at ELSE excluded.expires_at END
	RETURNING key, count, expires_at AS "expiresAt"`;

const REMOVE_EXPIRED_TOKENS = `
	WITH gone AS (DELETE FROM refresh_tokens WHERE expires_at <= $1 RETURNING session_id)
	DELETE FROM sessions s
	WHERE id IN (SELECT session_id FROM gone)
		AND NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id AND expires_at > $1)`;

export function accountTables(db: EntityManager): AccountTables {
	// Nearly every request asks, so those that arrive together share a statement.
	const accountOfSession = batchedByKey<string, Account | null>(async (_, sessionIds) =>
		(await db.query<Account[]>(ACCOUNTS_OF_SESSIONS, [sessionIds])).map((row) =>
			row.id ? row : null,
		),
	);
	return {
		users: {
			findAll: (ids) => db.findBy(Users, { id: Any(ids) }),
			findByPhones: (phones) => db.findBy(Users, { phone: Any(phones) }) as Promise<Account[]>,
			insert: async (user) => void (await db.insert(Users, user)),
			update: async (id, changes) => void (await db.update(Users, { id }, changes)),
		},
		selfies: {
			find: (id) => db.findOneBy(Selfies, { id }),
			save: async (selfie) => void (await db.upsert(Selfies, selfie, ['userId'])),
			removeOf: async (userId) => void (await db.delete(Selfies, { userId })),
		},
		signInCodes: {
			findAll: (phoneHashes) => db.findBy(SignInCodes, { phoneHash: Any(phoneHashes) }),
			insert: async (code) => void (await db.insert(SignInCodes, code)),
			setWrongTries: async (id, wrongTries) =>
				void (await db.update(SignInCodes, { id }, { wrongTries })),
			remove: async (where) => void (await db.delete(SignInCodes, where)),
		},
		sessions: {
			findAccount: (sessionId) => accountOfSession('', sessionId),
			insert: async (session) => void (await db.insert(Sessions, session)),
			remove: async (where) => void (await db.delete(Sessions, where)),
		},
		refreshTokens: {
			find: (hash) => db.findOneBy(RefreshTokens, { hash }),
			insert: async (token) => void (await db.insert(RefreshTokens, token)),
			markUsed: async (hash) => void (await db.update(RefreshTokens, { hash }, { used: true })),
		},
		counters: {
			findAll: (keys) => db.findBy(Counters, { key: Any(keys) }),
			add: (counters, amount, now) =>
				db.query(ADD_TO_COUNTERS, [
					counters.map(({ key }) => key),
					amount,
					now,
					counters.map(({ windowMs }) => new Date(now.getTime() + windowMs)),
				]),
		},
		expired: {
			async remove(now) {
				await db.delete(SignInCodes, { expiresAt: LessThanOrEqual(now) });
				await db.delete(Counters, { expiresAt: LessThanOrEqual(now) });
				await db.query(REMOVE_EXPIRED_TOKENS, [now]);
			},
		},
	};
}
