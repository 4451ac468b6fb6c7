export function accountTables({ users, selfies, signInCodes, sessions, refreshTokens, counters }) {
	return {
		users: {
			findAll: (id) => users.where({ id }),
			findByPhones: (phone) => users.where({ phone }),
			insert: (user) => users.insert(user),
			update: (id, changes) => users.update({ id }, changes),
		},
		selfies: {
			find: (id) => selfies.find({ id }),
			save: (selfie) => selfies.replace({ userId: selfie.userId }, selfie),
			removeOf: (userId) => selfies.remove({ userId }),
		},
		signInCodes: {
			findAll: (phoneHash) => signInCodes.where({ phoneHash }),
			insert: (code) => signInCodes.insert(code),
			setWrongTries: (id, wrongTries) => signInCodes.update({ id }, { wrongTries }),
			remove: (where) => signInCodes.remove(where),
		},
		sessions: {
			findAccount: (id) => users.find({ id: sessions.find({ id })?.userId }),
			insert: (session) => sessions.insert(session),
			remove(where) {
				refreshTokens.remove({ sessionId: sessions.where(where).map(({ id }) => id) });
				sessions.remove(where);
			},
		},
		refreshTokens: {
			find: (hash) => refreshTokens.find({ hash }),
			insert: (token) => refreshTokens.insert(token),
			markUsed: (hash) => refreshTokens.update({ hash }, { used: true }),
		},
		counters: {
			findAll: (key) => counters.where({ key }),
			add: (asked, amount, now) =>
				asked.map(({ key, windowMs }) => {
					const running = counters.find(
						(row) => row.key === key && row.expiresAt > now && row.count > 0,
					);
					const count = Math.max(0, (running?.count ?? 0) + amount);
					const expiresAt = running?.expiresAt ?? new Date(now.getTime() + windowMs);
					counters.replace({ key }, { key, count, expiresAt });
					return { key, count, expiresAt };
				}),
		},
		expired: {
			remove(now) {
				for (const table of [signInCodes, refreshTokens, counters]) {
					table.remove((row) => row.expiresAt <= now);
				}
				const inUse = new Set(refreshTokens.rows.map((token) => token.sessionId));
				sessions.remove(({ id }) => !inUse.has(id));
			},
		},
	};
}
