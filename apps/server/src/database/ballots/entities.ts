import type { ResultRecord } from '../../store/ballots';
import { boolean, integer, json, primary, table, time, uuid } from '../table';

export const Results = table<ResultRecord>('results', {
	electionId: primary(uuid),
	final: boolean,
	ballotCount: integer,
	tallies: json,
	winnerIds: { ...uuid, array: true },
	computedAt: time,
});
