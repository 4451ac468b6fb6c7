import type { ParticipantRecord } from '../../store/participants';
import { boolean, integer, nullable, primary, table, text, time, uuid } from '../table';

export const Participants = table<ParticipantRecord>('participants', {
	id: primary(uuid),
	electionId: uuid,
	userId: uuid,
	state: text,
	joinedAt: time,
	displayName: nullable(text),
	searchName: nullable(text),
	nameKey: nullable(text),
	nameNumber: nullable(integer),
	returnHash: nullable(text),
	hasVoted: boolean,
	clientBallotId: nullable(uuid),
	receiptCode: nullable(text),
	castAt: nullable(time),
});
