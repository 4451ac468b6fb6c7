import type { BallotPile } from '@quorate/core';
import type { ResultRecord } from '../../store/ballots';
import {
	boolean,
	idIn,
	integer,
	json,
	nullable,
	primary,
	randomUuid,
	table,
	time,
	uuid,
} from '../table';

export const SealedBallots = table<{ electionId: string; id: string; sealed: Buffer }>(
	'sealed_ballots',
	{
		// No foreign key: every cast would lock the election's row.
		electionId: primary(uuid),
		id: primary(randomUuid),
		sealed: { type: 'bytea' },
	},
);

export const BallotPiles = table<BallotPile & { electionId: string }>('ballot_piles', {
	electionId: primary(idIn('elections')),
	choices: primary({ ...uuid, array: true }),
	count: integer,
});

export const Results = table<ResultRecord>('results', {
	electionId: primary(idIn('elections')),
	final: boolean,
	ballotCount: integer,
	unreadable: integer,
	verdict: nullable(json),
	tallies: json,
	winnerIds: { ...uuid, array: true },
	computedAt: time,
});
