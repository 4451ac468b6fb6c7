import type { GroupRecord, OrganizerRecord } from '../../store/groups';
import { boolean, idIn, nullable, primary, table, text, time, unique } from '../table';

export const Groups = table<GroupRecord>('groups', {
	id: primary(idIn('rolls', 'CASCADE')),
	name: text,
	listedOnly: boolean,
	requireReview: boolean,
	inviteCode: unique(text),
	closedAt: nullable(time),
});

export const Organizers = table<OrganizerRecord>(
	'organizers',
	{ groupId: primary(idIn('groups')), userId: primary(idIn('users')), since: time },
	{ indices: [{ columns: ['userId'] }] },
);
