import { INVITATION_STATES } from '@quorate/core';
import { Any, IsNull, Like, Not, type EntityManager } from 'typeorm';
import type { InvitationTables } from '../../store/invitations';
import { containing, firstRow, insertNew, newestFirst, onlyRow } from '../rows';
import { selectList } from '../table';
import { Invitations, QueuedTexts } from './entities';

const TOTALS = `
	SELECT ${INVITATION_STATES.map((state) => `count(*) FILTER (WHERE state = '${state}')::integer AS ${state}`).join()},
		count(*) FILTER (WHERE sending)::integer AS sending
	FROM invitations WHERE roll_id = $1 AND phone IS NOT NULL`;

const TAKE_TEXT = `
	WITH next AS (
		SELECT * FROM queued_texts WHERE taken_at IS NULL OR taken_at < $2
		ORDER BY turn LIMIT 1 FOR UPDATE SKIP LOCKED
	), taken AS (UPDATE queued_texts SET taken_at = $1 WHERE id = (SELECT id FROM next))
	SELECT ${selectList(QueuedTexts, 'next')} FROM next`;

export function invitationTables(db: EntityManager): InvitationTables {
	return {
		invitations: {
			find: (where) => db.findOneBy(Invitations, where),
			async findByPhones(phones, rollId) {
				// Narrowed here, so that the planner never walks a long list instead.
				const rows = await db.findBy(Invitations, { phone: Any(phones) });
				return rows.filter((row) => !rollId || row.rollId === rollId);
			},
			list({ rollId, state, words }, slice) {
				const query = db
					.createQueryBuilder(Invitations, 'r')
					.where({ rollId, ...(state && { state }) });
				for (const word of words) query.andWhere({ searchText: Like(containing(word)) });
				return newestFirst(query, 'listedAt', slice);
			},
			totals: (rollId) => onlyRow(db, TOTALS, [rollId]),
			insert: async (invitations) => void (await insertNew(db, Invitations, invitations)),
			async update(ids, changes, state) {
				if (ids.length === 0) return;
				await db.update(Invitations, { id: Any(ids), ...(state && { state }) }, changes);
			},
			moveAll: async (from, to) =>
				void (await db.update(Invitations, { rollId: from }, { rollId: to })),
			remove: async (id) => void (await db.delete(Invitations, { id })),
			async removeUnaccepted(rollId) {
				const { affected } = await db.delete(Invitations, {
					rollId,
					phone: Not(IsNull()),
					state: Not('accepted'),
				});
				return affected ?? 0;
			},
		},
		texts: {
			add: async (texts) => void (await insertNew(db, QueuedTexts, texts)),
			take: (now, lostBefore) => firstRow(db, TAKE_TEXT, [now, lostBefore]),
			remove: async (where) => void (await db.delete(QueuedTexts, where)),
		},
	};
}
