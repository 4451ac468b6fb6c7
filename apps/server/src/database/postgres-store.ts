import {
	QueryRunnerAlreadyReleasedError,
	QueryRunnerProviderAlreadyReleasedError,
	type DataSource,
	type EntityManager,
} from 'typeorm';
import type { Store, Tables, Transaction } from '../store/store';
import { accountTables } from './accounts/queries';
import { alertTables } from './alerts/queries';
import { ballotTables } from './ballots/queries';
import { electionTables } from './elections/queries';
import { followingTables } from './following/queries';
import { groupTables } from './groups/queries';
import { invitationTables } from './invitations/queries';
import { participantTables } from './participants/queries';

// Socket errors, and PostgreSQL's classes for connections, resources and shutdowns.
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+|08...|53...|57P..|55000|25P03|25006)$/;
// The driver's own connection errors carry no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded|not queryable/;

function isOutage(error: unknown): boolean {
	if (!(error instanceof Error)) return false;
	return (
		error instanceof QueryRunnerAlreadyReleasedError ||
		error instanceof QueryRunnerProviderAlreadyReleasedError ||
		OUTAGE_CODE.test((error as NodeJS.ErrnoException).code ?? '') ||
		OUTAGE_MESSAGE.test(error.message)
	);
}

function tablesOf(db: EntityManager): Tables {
	return {
		...accountTables(db),
		...electionTables(db),
		...groupTables(db),
		...followingTables(db),
		...participantTables(db),
		...ballotTables(db),
		...invitationTables(db),
		...alertTables(db),
	};
}

function transactionOf(db: EntityManager): Transaction {
	return {
		...tablesOf(db),
		// `cast_ballots` names an election's lock in the same way.
		async lock(scope, ids, mode = 'exclusive') {
			const take = mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
			const names = [ids]
				.flat()
				.sort()
				.map((id) => `${scope}:${id}`);
			if (names.length === 0) return;
			await db.query(`SELECT ${take}(hashtextextended(name, 0)) FROM unnest($1::text[]) name`, [
				names,
			]);
		},
	};
}

export function postgresStore(source: DataSource): Store {
	return {
		...tablesOf(source.manager),
		transaction: (work) => source.transaction((db) => work(transactionOf(db))),
		ping: async () => void (await source.query('SELECT 1')),
		isOutage,
	};
}
