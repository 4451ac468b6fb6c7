import { isUnderway } from '@quorate/core';
import { headcountOf } from './data';

export function followingTables(data) {
	const { alerts, elections, groups, organizers, participants, results, sessions } = data;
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
			lastAlertAt: (id) =>
				alerts
					.where({ userId: sessions.where({ id }).map(({ userId }) => userId) })
					.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), null),
			groupFacts: (id) =>
				groups.where({ id }).flatMap((group) => {
					const about =
						(fact) =>
						({ userId }) => ({ groupId: group.id, userId, fact });
					return [
						about(JSON.stringify(group))({ userId: null }),
						...organizers.where({ groupId: group.id }).map(about('organizer')),
						...participants.where({ rollId: group.id, state: 'rejected' }).map(about('removed')),
					];
				}),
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
