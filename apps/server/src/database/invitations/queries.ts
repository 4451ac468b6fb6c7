import { Any, type EntityManager } from 'typeorm';
import type { InvitationTables } from '../../store/invitations';
import { insertNew, newestFirst } from '../rows';
import { Invitations } from './entities';

export function invitationTables(db: EntityManager): InvitationTables {
	return {
		invitations: {
			find: (where) => db.findOneBy(Invitations, where),
			async findByPhones(phones, electionId) {
				// Narrowed here, so that the planner never walks a large election's invitations instead.
				const rows = await db.findBy(Invitations, { phone: Any(phones) });
				return rows.filter((row) => !electionId || row.electionId === electionId);
			},
			list: (electionId, slice) =>
				newestFirst(db.createQueryBuilder(Invitations, 'r').where({ electionId }), 'sentAt', slice),
			insert: async (invitations) => void (await insertNew(db, Invitations, [...invitations])),
			update: async (where, changes) => void (await db.update(Invitations, where, changes)),
		},
	};
}
