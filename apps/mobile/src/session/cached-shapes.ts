import {
	ELECTION_TYPES,
	PARTICIPANT_STATES,
	RESULT_VISIBILITIES,
	RulesSchema,
	TimingSchema,
	type Alert,
	type Election,
	type Group,
	type Invitation,
	type Participant,
	type PendingInvitation,
	type Result,
} from '@quorate/core';
import * as v from 'valibot';

// The API's answers as a phone may have stored them. A field that an earlier release lacked is
// optional, with the value that the server would give.

type Stored<Shape> = v.GenericSchema<unknown, Shape>;

const text = v.string();
const count = v.number();
const flag = v.boolean();
const textOrNull = v.nullable(text);
const countOrNull = v.nullable(count);
/** One of a set of names that releases only add to. */
const name = <Name extends string>(): Stored<Name> =>
	v.custom<Name>((value) => typeof value === 'string');

const TurnoutSchema = v.pipe(
	v.object({
		admitted: count,
		voted: count,
		percent: count,
		notJoined: v.optional(count, 0),
		eligible: v.optional(count),
	}),
	v.transform((turnout) => ({ ...turnout, eligible: turnout.eligible ?? turnout.admitted })),
);

const MembershipSchema = v.object({
	participantId: text,
	state: v.picklist(PARTICIPANT_STATES),
	hasVoted: flag,
	receipt: v.nullable(
		v.object({ receiptCode: text, castAt: text, clientBallotId: v.optional(text, '') }),
	),
});

export const CachedElection: Stored<Election> = v.pipe(
	// Loose, for the first release's mark on an election whose ballot got no answer.
	v.looseObject({
		...v.entriesFromList(['id', 'organizerId', 'organizerName', 'title', 'description'], text),
		...v.entriesFromList(['opensAt', 'closesAt', 'createdAt'], text),
		...v.entriesFromList(['closedAt', 'inviteCode', 'inviteLink'], textOrNull),
		...v.entriesFromList(['maxSelections', 'votesPerVoter', 'awaitingReview'], countOrNull),
		type: v.picklist(ELECTION_TYPES),
		status: name<Election['status']>(),
		resultVisibility: v.picklist(RESULT_VISIBILITIES),
		requireReview: flag,
		options: v.array(v.object({ id: text, label: text, position: count, isAbstain: flag })),
		turnout: TurnoutSchema,
		me: v.nullable(MembershipSchema),
		revision: v.optional(text, '00000000-0000-0000-0000-000000000000'),
		timing: v.optional(TimingSchema, {}),
		scheduleChanges: v.optional(v.array(v.object({ at: text, opensAt: text, closesAt: text })), []),
		withdrawal: v.nullish(v.object({ reason: text }), null),
		isMotion: v.optional(flag, false),
		rules: v.optional(RulesSchema, {}),
		group: v.nullish(v.object({ id: text, name: text }), null),
		listedOnly: v.optional(flag, false),
		openedAt: v.exactOptional(textOrNull),
		canManage: v.exactOptional(flag),
	}),
	v.transform((election) => ({
		openedAt: ['open', 'closed'].includes(election.status) ? election.opensAt : null,
		canManage: election.awaitingReview !== null,
		...election,
	})),
);

const RESULT_FIELDS = {
	electionId: text,
	final: flag,
	ballotCount: count,
	winnerIds: v.array(text),
	computedAt: text,
	unreadable: v.optional(count, 0),
	verdict: v.nullish(
		v.object({
			outcome: name<NonNullable<Result['verdict']>['outcome']>(),
			...v.entriesFromList(['base', 'eligible'], count),
			...v.entriesFromList(['needed', 'quorum'], countOrNull),
			tiedIds: v.array(text),
		}),
		null,
	),
};
const CountsSchema = v.array(v.object({ optionId: text, count }));
const RoundSchema = v.object({
	counts: CountsSchema,
	exhausted: count,
	eliminatedId: textOrNull,
	tieBreak: v.nullable(v.picklist(['first_round', 'position'])),
});

export const CachedResult: Stored<Result> = v.variant('type', [
	v.object({
		...RESULT_FIELDS,
		type: v.picklist(['single', 'multiple']),
		tallies: v.object({ options: CountsSchema }),
	}),
	v.object({
		...RESULT_FIELDS,
		type: v.literal('ranked'),
		tallies: v.object({ rounds: v.array(RoundSchema) }),
	}),
	v.object({
		...RESULT_FIELDS,
		type: v.literal('open'),
		tallies: v.object({
			scores: v.array(v.object({ userId: text, displayName: text, score: count, rank: count })),
			moreLevel: v.optional(count, 0),
		}),
	}),
]);

export const CachedAlert: Stored<Alert> = v.object({
	...v.entriesFromList(['id', 'userId', 'createdAt'], text),
	...v.entriesFromList(['electionId', 'electionTitle', 'inviteCode'], textOrNull),
	kind: name<Alert['kind']>(),
	hasJoined: flag,
	read: flag,
	...v.entriesFromList(['groupId', 'groupName'], v.nullish(text, null)),
});

export const CachedParticipant: Stored<Participant> = v.object({
	...v.entriesFromList(['id', 'displayName'], text),
	...v.entriesFromList(['maskedPhone', 'selfieUrl'], textOrNull),
	state: v.picklist(PARTICIPANT_STATES),
	...v.entriesFromList(['isListed', 'isOrganizer'], v.optional(flag, false)),
	...v.entriesFromList(['listedName', 'userId'], v.nullish(text, null)),
});

export const CachedInvitation: Stored<Invitation> = v.object({
	...v.entriesFromList(['id', 'sentAt'], text),
	...v.entriesFromList(['electionId', 'phone'], textOrNull),
	channel: name<Invitation['channel']>(),
	state: name<Invitation['state']>(),
	...v.entriesFromList(['groupId', 'name'], v.nullish(text, null)),
	...v.entriesFromList(['sending', 'unconfirmed'], v.optional(flag, false)),
});

export const CachedPendingInvitation: Stored<PendingInvitation> = v.object({
	...v.entriesFromList(['id', 'title', 'inviteCode'], text),
	...v.entriesFromList(['electionId', 'groupId'], textOrNull),
});

export const CachedGroup: Stored<Group> = v.object({
	...v.entriesFromList(['id', 'name'], text),
	...v.entriesFromList(['closedAt', 'inviteCode', 'inviteLink'], textOrNull),
	...v.entriesFromList(['listedOnly', 'requireReview', 'canManage'], flag),
	...v.entriesFromList(['admitted', 'notJoined'], count),
	awaitingReview: countOrNull,
	organizers: v.array(v.object({ userId: text, displayName: text })),
	me: v.nullable(v.pick(MembershipSchema, ['participantId', 'state'])),
});
