import type { Store } from '../../../apps/server/src/store/store';
import { accountTables } from './accounts';
import { alertTables } from './alerts';
import { ballotTables } from './ballots';
import { emptyData } from './data';
import { electionTables } from './elections';
import { followingTables } from './following';
import { groupTables } from './groups';
import { invitationTables } from './invitations';
import { participantTables } from './participants';

const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** Runs one transaction at a time, so every lock is already held. */
export function memoryStore(): Store {
	const data = emptyData();
	const tables = Object.assign(
		{},
		...[
			accountTables,
			electionTables,
			groupTables,
			followingTables,
			participantTables,
			ballotTables,
			invitationTables,
			alertTables,
		].map((make) => make(data)),
	);
	const wrapMethods = (run) =>
		mapValues(tables, (table) =>
			mapValues(
				table,
				(method) =>
					(...args) =>
						run(() => method(...args)),
			),
		);

	const tx = { ...wrapMethods(async (call) => call()), lock: async () => {} };
	let queue = Promise.resolve();

	function transaction(work) {
		const outcome = queue.then(async () => {
			const before = Object.values(data).map((table) => [table, table.rows]);
			try {
				return await work(tx);
			} catch (error) {
				for (const [table, rows] of before) table.rows = rows;
				throw error;
			}
		});
		queue = outcome.catch(() => {});
		return outcome;
	}

	return { ...wrapMethods(transaction), transaction, ping: async () => {}, isOutage: () => false };
}
