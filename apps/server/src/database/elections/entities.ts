import type { ElectionRecord, JobRecord } from '../../store/elections';
import {
	boolean,
	idIn,
	integer,
	json,
	nullable,
	primary,
	table,
	text,
	time,
	unique,
	uuid,
} from '../table';

export const Elections = table<ElectionRecord>(
	'elections',
	{
		id: primary(uuid),
		revision: uuid,
		organizerId: idIn('users'),
		title: text,
		description: text,
		type: text,
		status: text,
		opensAt: time,
		closesAt: time,
		timing: json,
		scheduleChanges: json,
		openedAt: nullable(time),
		closedAt: nullable(time),
		withdrawalReason: nullable(text),
		isMotion: boolean,
		rules: json,
		options: json,
		maxSelections: nullable(integer),
		votesPerVoter: nullable(integer),
		resultVisibility: text,
		requireReview: boolean,
		inviteCode: unique(text),
		createdAt: time,
	},
	{ indices: [{ columns: ['organizerId'] }] },
);

export const Jobs = table<JobRecord>(
	'jobs',
	{
		electionId: primary(idIn('elections')),
		kind: primary(text),
		dueAt: primary(time),
		failures: { ...integer, default: 0 },
	},
	{ indices: [{ columns: ['dueAt'] }] },
);
