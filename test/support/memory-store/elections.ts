import { hasEnded, statusAt } from '@quorate/core';
import { sliceOf } from './data';

const FAR = 1e15;

const sameJob = (job) => (row) =>
	row.electionId === job.electionId && row.kind === job.kind && +row.dueAt === +job.dueAt;

export function electionTables({ invitations, elections, users, participants, headcounts, jobs }) {
	function viewOf(election, userId) {
		const changes = headcounts.where({ electionId: election.id });
		const total = (field) => changes.reduce((sum, change) => sum + (change[field] ?? 0), 0);
		return {
			...election,
			organizerName: users.find({ id: election.organizerId }).displayName,
			headcount: {
				admitted: total('admitted'),
				waiting: total('waiting'),
				voted: total('voted'),
				notJoined: invitations.where({ electionId: election.id }).filter(
					({ phone }) =>
						phone &&
						!participants.find({
							electionId: election.id,
							userId: users.find({ phone })?.id,
							state: ['admitted', 'rejected'],
						}),
				).length,
			},
			me: participants.find({ electionId: election.id, userId }),
		};
	}

	/** Null when the election is not on the tab. */
	function sortKey(view, userId, tab, now) {
		const ended = hasEnded(statusAt(view, now));
		const organizes = view.organizerId === userId;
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
			listTab(userId, tab, now, slice) {
				const rows = elections.rows
					.map((row) => viewOf(row, userId))
					.map((view) => ({ ...view, sortKey: sortKey(view, userId, tab, now) }))
					.filter((view) => view.sortKey !== null);
				return sliceOf(rows, (row) => row.sortKey, slice);
			},
			unfinishedOf: (organizerId) =>
				elections.where({ organizerId, status: ['draft', 'scheduled', 'open'] }),
			insert(election) {
				const isFree = !elections.find(
					(row) => row.id === election.id || row.inviteCode === election.inviteCode,
				);
				if (isFree) elections.insert(election);
				return isFree;
			},
			update: (id, changes) => elections.update({ id }, changes),
			remove: (id) => elections.remove({ id }),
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
