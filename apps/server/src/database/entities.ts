import { EntitySchema, type EntitySchemaColumnOptions as Column } from 'typeorm';
import type {
	AlertRecord,
	ElectionRecord,
	InvitationRecord,
	JobRecord,
	ParticipantRecord,
	RefreshTokenRecord,
	ResultRecord,
	SelfieRecord,
	SessionRecord,
	SignInCodeRecord,
	UserRecord,
} from '../store/records';

const uuid: Column = { type: 'uuid' };
const text: Column = { type: 'text' };
const integer: Column = { type: 'integer' };
const boolean: Column = { type: 'boolean' };
const time: Column = { type: 'timestamptz' };
const json: Column = { type: 'jsonb' };
const primary = (column: Column): Column => ({ ...column, primary: true });
const nullable = (column: Column): Column => ({ ...column, nullable: true });

const columnName = (property: string): string => property.replace(/[A-Z]/g, '_$&').toLowerCase();

function table<Row>(name: string, properties: Record<keyof Row, Column>): EntitySchema<Row> {
	const columns = Object.entries<Column>(properties).map(([property, column]) => [
		property,
		{ ...column, name: columnName(property) },
	]);
	return new EntitySchema<Row>({ name, columns: Object.fromEntries(columns) as typeof properties });
}

/** A select list that gives raw SQL's rows the shape of the entity. */
export function selectList<Row>(entity: EntitySchema<Row>, alias: string): string {
	return Object.keys(entity.options.columns)
		.map((property) => `${alias}.${columnName(property)} AS "${property}"`)
		.join(', ');
}

export const Users = table<UserRecord>('users', {
	id: primary(uuid),
	phone: nullable(text),
	displayName: text,
	identityStatus: text,
	selfieId: nullable(uuid),
	createdAt: time,
});

export const Selfies = table<SelfieRecord>('selfies', {
	userId: primary(uuid),
	id: uuid,
	jpeg: { type: 'bytea' },
});

export const SignInCodes = table<SignInCodeRecord>('sign_in_codes', {
	id: primary(uuid),
	phoneHash: text,
	codeHash: text,
	wrongTries: integer,
	sentAt: time,
	expiresAt: time,
});

export const Sessions = table<SessionRecord>('sessions', { id: primary(uuid), userId: uuid });

export const RefreshTokens = table<RefreshTokenRecord>('refresh_tokens', {
	hash: primary(text),
	sessionId: uuid,
	used: boolean,
	expiresAt: time,
});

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

export const Results = table<ResultRecord>('results', {
	electionId: primary(uuid),
	final: boolean,
	ballotCount: integer,
	tallies: json,
	winnerIds: { ...uuid, array: true },
	computedAt: time,
});

export const Invitations = table<InvitationRecord>('invitations', {
	id: primary(uuid),
	electionId: uuid,
	phone: nullable(text),
	channel: text,
	state: text,
	sentAt: time,
	sendingUntil: nullable(time),
});

export const Alerts = table<AlertRecord>('alerts', {
	id: primary(uuid),
	userId: uuid,
	electionId: uuid,
	kind: text,
	read: boolean,
	createdAt: time,
});

export const ENTITIES = [
	Users,
	Selfies,
	SignInCodes,
	Sessions,
	RefreshTokens,
	Elections,
	Jobs,
	Participants,
	Results,
	Invitations,
	Alerts,
];
