import { hasEnded, statusAt } from '@quorate/core';
import { headcountOf, insertRoll, sliceOf } from './data';

const FAR = 1e15;

const sameJob = (job) => (row) =>
	row.electionId === job.electionId && row.kind === job.kind && +row.dueAt === +job.dueAt;

export function electionTables(data) {
	const { elections, groups, organizers, users, participants, invitations, jobs } = data;

	function viewOf(election, userId) {
		const { id, groupId, organizerId, status } = election;
		return {
			...election,
			organizerName: users.find({ id: organizerId }).displayName,
			group: groups.find({ id: groupId }),
			headcount: headcountOf(data, (status === 'draft' && groupId) || id, groupId ?? id),
			canManage: organizerId === userId || organizers.find({ groupId, userId }) !== null,
			stateInGroup: participants.find({ rollId: groupId, userId })?.state ?? null,
			me: participants.find({ rollId: id, userId }),
		};
	}

	function page(rows, userId, keyOf, slice) {
		const views = rows
			.map((row) => viewOf(row, userId))
			.map((view) => ({ ...view, sortKey: keyOf(view) }))
			.filter((view) => view.sortKey !== null);
		return sliceOf(views, (view) => view.sortKey, slice);
	}

	function placeInGroup(view, now) {
		if (view.status === 'draft') return FAR / 4 + +view.createdAt;
		return hasEnded(statusAt(view, now))
			? FAR - (view.closedAt ?? view.closesAt)
			: +(view.openedAt ?? view.opensAt);
	}

	/** Null when the election is not on the tab. */
	function sortKey(view, tab, now) {
		const ended = hasEnded(statusAt(view, now));
		const organizes = view.canManage;
		const rejected = view.me?.state === 'rejected';
		if (tab === 'organizing') return organizes && !ended ? FAR - view.createdAt : null;
		if (tab === 'to_vote') {
			return view.me && !rejected && !ended ? view.me.hasVoted * FAR + +view.closesAt : null;
		}
		return rejected || (ended && (organizes || view.me))
			? FAR - (view.closedAt ?? view.closesAt)
			: null;
	}

	return {
		elections: {
			find: (where) => elections.find(where),
			findAll: (id) => elections.where({ id }),
			view: (id, userId) => elections.where({ id }).map((row) => viewOf(row, userId))[0] ?? null,
			listTab: (userId, tab, now, slice) =>
				page(elections.rows, userId, (view) => sortKey(view, tab, now), slice),
			listGroup(userId, { groupId, withDrafts }, now, slice) {
				const rows = elections.where({ groupId }).filter((row) => row.wasPublished || withDrafts);
				return page(rows, userId, (view) => placeInGroup(view, now), slice);
			},
			unfinished: (where) => elections.where({ ...where, status: ['draft', 'scheduled', 'open'] }),
			insert: (election) => insertRoll(data, elections, election),
			update: (id, changes) => elections.update({ id }, changes),
			handOver: (groupId, from, to) =>
				elections.update({ groupId, organizerId: from }, { organizerId: to }),
			remove(id) {
				elections.remove({ id });
				invitations.remove({ rollId: id });
			},
		},
		jobs: {
			add: (added) =>
				jobs.insertNew(
					added.map((job) => ({ ...job, failures: 0 })),
					sameJob,
				),
			takeDue(now) {
				const [job = null] = jobs
					.where((row) => row.dueAt <= now)
					.sort((a, b) => a.dueAt - b.dueAt || a.kind.localeCompare(b.kind));
				jobs.remove((row) => row === job);
				return job;
			},
			postpone: (job, dueAt) => jobs.update(sameJob(job), { dueAt, failures: job.failures + 1 }),
		},
	};
}
