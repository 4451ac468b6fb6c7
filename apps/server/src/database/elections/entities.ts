import type { ElectionRecord, JobRecord } from '../../store/elections';
import { boolean, integer, json, nullable, primary, table, text, time, uuid } from '../table';

export const Elections = table<ElectionRecord>('elections', {
	id: primary(uuid),
	organizerId: uuid,
	title: text,
	description: text,
	type: text,
	status: text,
	opensAt: time,
	closesAt: time,
	closedAt: nullable(time),
	options: json,
	maxSelections: nullable(integer),
	votesPerVoter: nullable(integer),
	resultVisibility: text,
	requireReview: boolean,
	inviteCode: text,
	createdAt: time,
});

export const Jobs = table<JobRecord>('jobs', {
	electionId: primary(uuid),
	kind: primary(text),
	dueAt: time,
});
