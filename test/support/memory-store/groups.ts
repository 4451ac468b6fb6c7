import { headcountOf, insertRoll, sliceOf } from './data';

export function groupTables(data) {
	const { groups, organizers, participants, users } = data;
	const viewOf = (userId) => (group) => ({
		...group,
		headcount: headcountOf(data, group.id),
		organizers: organizers.where({ groupId: group.id }).map((row) => ({
			userId: row.userId,
			displayName: users.find({ id: row.userId }).displayName,
		})),
		me: participants.find({ rollId: group.id, userId }),
	});

	return {
		groups: {
			find: (where) => groups.find(where),
			views: (id, userId) => groups.where({ id }).map(viewOf(userId)),
			listOf(userId, { after, limit }) {
				const own = groups.rows
					.map(viewOf(userId))
					.filter(
						({ id, me }) =>
							(me && me.state !== 'rejected') || organizers.find({ groupId: id, userId }),
					);
				return sliceOf(own, ({ name }) => name.toLowerCase(), {
					after: after && [after[0].toLowerCase(), after[1]],
					limit,
				});
			},
			insert: (group) => insertRoll(data, groups, group),
			update: (id, changes) => groups.update({ id }, changes),
		},
		organizers: {
			groupIdsOf: (userId) => organizers.where({ userId }).map(({ groupId }) => groupId),
			add: (organizer) =>
				organizers.insertNew([organizer], ({ groupId, userId }) => ({ groupId, userId })),
			remove: (groupId, userId) => organizers.remove({ groupId, userId }),
		},
	};
}
