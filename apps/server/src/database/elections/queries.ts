import { Any, In, LessThanOrEqual, type EntityManager } from 'typeorm';
import type { ElectionTables } from '../../store/elections';
import { Rolls } from '../rolls/entities';
import { insertRoll } from '../rolls/queries';
import { insertNew } from '../rows';
import { Elections, Jobs } from './entities';
import { electionViews } from './views';

export function electionTables(db: EntityManager): ElectionTables {
	return {
		elections: {
			...electionViews(db),
			find: (where) => db.findOneBy(Elections, where),
			findAll: async (ids) => (ids.length > 0 ? db.findBy(Elections, { id: Any(ids) }) : []),
			unfinished: (where) =>
				db.findBy(Elections, { ...where, status: In(['draft', 'scheduled', 'open']) }),
			insert: (election) => insertRoll(db, Elections, election),
			update: async (id, changes) => void (await db.update(Elections, { id }, changes)),
			handOver: async (groupId, from, to) =>
				void (await db.update(Elections, { groupId, organizerId: from }, { organizerId: to })),
			remove: async (id) => void (await db.delete(Rolls, { id })),
		},
		jobs: {
			add: async (jobs) => void (await insertNew(db, Jobs, jobs)),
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
