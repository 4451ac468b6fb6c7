import type { ParticipantRecord } from '../../store/participants';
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
		rollId: idIn('rolls'),
		userId: idIn('users'),
		state: text,
		joinedAt: time,
		displayName: nullable(text),
		searchName: nullable(sortKey),
		nameKey: nullable(sortKey),
		nameNumber: nullable(integer),
		oftenSearched: boolean,
		isListed: boolean,
		listedName: nullable(text),
		selfieId: nullable(uuid),
		returnHash: nullable(text),
		keepsPlace: boolean,
		hasVoted: boolean,
		clientBallotId: nullable(uuid),
		receiptCode: nullable(text),
		castAt: nullable(time),
	},
	{
		uniques: [{ columns: ['userId', 'rollId'] }, { columns: ['nameKey', 'rollId', 'nameNumber'] }],
		indices: [
			{ columns: ['state', 'rollId', 'joinedAt', 'id'] },
			{
				columns: ['rollId', 'searchName', 'id'],
				where: `state = 'admitted' AND often_searched`,
			},
			// TypeORM cannot describe a trigram index, so only migrations change it.
			{ name: 'participants_search_name_idx', columns: ['searchName'], synchronize: false },
			{ columns: ['rollId', 'returnHash'], unique: true, where: 'return_hash IS NOT NULL' },
		],
	},
);
