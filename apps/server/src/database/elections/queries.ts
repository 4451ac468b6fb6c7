import { Any, In, LessThanOrEqual, type EntityManager } from 'typeorm';
import type { ElectionTables } from '../../store/elections';
import { insertNew } from '../rows';
import { Elections, Jobs } from './entities';
import { electionViews } from './views';

export function electionTables(db: EntityManager): ElectionTables {
	return {
		elections: {
			...electionViews(db),
			find: (where) => db.findOneBy(Elections, where),
			findAll: (ids) => db.findBy(Elections, { id: Any(ids) }),
			unfinishedOf: (organizerId) =>
				db.findBy(Elections, { organizerId, status: In(['draft', 'scheduled', 'open']) }),
			insert: async (election) => (await insertNew(db, Elections, [election])) > 0,
			update: async (id, changes) => void (await db.update(Elections, { id }, changes)),
			remove: async (id) => void (await db.delete(Elections, { id })),
		},
		jobs: {
			add: async (jobs) => void (await insertNew(db, Jobs, [...jobs])),
			async takeDue(now) {
				const job = await db.findOne(Jobs, {
					where: { dueAt: LessThanOrEqual(now) },
					order: { dueAt: 'ASC', kind: 'ASC' },
					lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
				});
				if (job) await db.delete(Jobs, job);
				return job;
			},
			postpone: async ({ failures, ...key }, dueAt) =>
				void (await db.update(Jobs, key, { dueAt, failures: failures + 1 })),
		},
	};
}
