import {
	FORMER_MEMBER,
	hasEnded,
	isUnderReview,
	maskPhone,
	stateAfterReview,
	statusAt,
	type Page,
	type Participant,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import type { Context } from '../../context';
import { ownElection } from '../../domain/access';
import { lockElection } from '../../domain/lifecycle/status';
import { Refusal } from '../../domain/refusal';
import { followStateChange } from '../../domain/roll/state-change';
import { selfieUrl } from '../../domain/selfie-url';
import { toPage } from '../../http/paging';
import type { Account, UserRecord } from '../../store/accounts';
import { byId } from '../../store/by-id';
import type { ElectionRecord } from '../../store/elections';
import type { ParticipantRecord } from '../../store/participants';
import type { Slice } from '../../store/slice';
import type { Tables } from '../../store/store';

function presentParticipant(
	{ clock }: Context,
	election: ElectionRecord,
	row: ParticipantRecord,
	user: UserRecord | undefined,
): Participant {
	return {
		id: row.id,
		displayName: row.displayName ?? FORMER_MEMBER,
		maskedPhone: election.requireReview && user?.phone ? maskPhone(user.phone) : null,
		selfieUrl: user && isUnderReview(election, clock.now()) ? selfieUrl(user) : null,
		state: row.state,
	};
}

export async function listParticipants(
	context: Context,
	election: ElectionRecord,
	state: ParticipantState | undefined,
	slice: Slice,
): Promise<Page<Participant>> {
	const rows = await context.store.participants.list(election.id, state, slice);
	const users = byId(await context.store.users.findAll(rows.map(({ userId }) => userId)));
	return toPage(
		rows,
		(row) => [row.joinedAt.getTime(), row.id],
		(row) => presentParticipant(context, election, row, users.get(row.userId)),
	);
}

async function knownParticipant(tables: Tables, id: string): Promise<ParticipantRecord> {
	const [participant] = await tables.participants.findAll([id]);
	if (!participant) throw new Refusal('not_found');
	return participant;
}

export async function reviewParticipant(
	context: Context,
	organizer: Account,
	id: string,
	decision: ReviewDecision,
): Promise<Participant> {
	const { store, clock } = context;
	const { electionId, userId } = await knownParticipant(store, id);
	await ownElection(store, organizer, electionId);
	const [user] = await store.users.findAll([userId]);

	return store.transaction(async (tx) => {
		// Keeps out a second decision, and the person's own retake or deletion.
		await tx.lock('phone', user?.phone ?? userId);
		const election = await lockElection(tx, electionId, 'shared');
		const participant = await knownParticipant(tx, id);
		const now = clock.now();
		const state = stateAfterReview(participant.state, decision);
		if (state === participant.state) {
			return presentParticipant(context, election, participant, user);
		}

		// A former member has no selfie left to be admitted on.
		const admitsNobody = state === 'admitted' && participant.displayName === null;
		if (
			!state ||
			admitsNobody ||
			participant.userId !== userId ||
			hasEnded(statusAt(election, now))
		) {
			throw new Refusal('wrong_state');
		}
		await tx.participants.update(id, { state });
		if (state === 'admitted') await tx.users.update(userId, { identityStatus: 'verified' });
		await followStateChange(tx, election, { userId, from: participant.state, to: state }, now);
		return presentParticipant(context, election, { ...participant, state }, user);
	});
}
