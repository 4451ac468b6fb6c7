import { isUnderway } from '@quorate/core';
import { headcountOf } from './data';

export function followingTables(data) {
	const { elections, groups, organizers, participants, results } = data;
	return {
		following: {
			rollIdsOf(userId, limit) {
				const underway = elections.where((row) => !row.groupId && isUnderway(row.status));
				return [
					...groups.where({ closedAt: null }),
					...underway.sort((a, b) => a.closesAt - b.closesAt),
				]
					.filter(
						({ id, organizerId }) =>
							organizerId === userId ||
							participants.find({ rollId: id, userId }) ||
							organizers.find({ groupId: id, userId }),
					)
					.map(({ id }) => id)
					.slice(0, limit);
			},
			roles: (rollIds) =>
				groups
					.where(({ id }) => rollIds.includes(id))
					.flatMap(({ id: groupId }) =>
						Object.entries({
							organizer: organizers.where({ groupId }),
							removed: participants.where({ rollId: groupId, state: 'rejected' }),
						}).flatMap(([role, rows]) => rows.map(({ userId }) => ({ groupId, userId, role }))),
					),
			pulses: (rollIds, endedBefore) =>
				elections
					.where((row) => rollIds.includes(row.id) || rollIds.includes(row.groupId))
					.filter(
						({ wasPublished, closedAt }) => wasPublished && (!closedAt || closedAt >= endedBefore),
					)
					.map((row) => ({
						...row,
						headcount: headcountOf(data, row.id, row.groupId ?? row.id),
						isCounted: results.find({ electionId: row.id })?.final === true,
					})),
		},
	};
}
