import type { Headcount, ParticipantRecord } from '../../store/participants';
import {
	boolean,
	idIn,
	integer,
	nullable,
	primary,
	sortKey,
	table,
	text,
	time,
	uuid,
} from '../table';

export const Participants = table<ParticipantRecord>(
	'participants',
	{
		id: primary(uuid),
		electionId: idIn('elections'),
		userId: idIn('users'),
		state: text,
		joinedAt: time,
		displayName: nullable(text),
		searchName: nullable(sortKey),
		nameKey: nullable(sortKey),
		nameNumber: nullable(integer),
		returnHash: nullable(text),
		hasVoted: boolean,
		clientBallotId: nullable(uuid),
		receiptCode: nullable(text),
		castAt: nullable(time),
	},
	{
		uniques: [
			{ columns: ['userId', 'electionId'] },
			{ columns: ['nameKey', 'electionId', 'nameNumber'] },
		],
		indices: [
			{ columns: ['state', 'electionId', 'joinedAt', 'id'] },
			{
				columns: ['electionId', 'searchName', 'id'],
				where: `state = 'admitted' AND search_name IS NOT NULL`,
			},
			// TypeORM cannot describe a trigram index, so only migrations change it.
			{ name: 'participants_search_name_idx', columns: ['searchName'], synchronize: false },
			{ columns: ['returnHash'], unique: true, where: 'return_hash IS NOT NULL' },
		],
	},
);

export const Headcounts = table<
	Omit<Headcount, 'notJoined'> & { electionId: string; shard: number }
>('headcounts', {
	electionId: primary(idIn('elections')),
	shard: primary(integer),
	admitted: integer,
	waiting: integer,
	voted: integer,
});
