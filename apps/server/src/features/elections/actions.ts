import {
	checkScheduleChange,
	isUnderway,
	lengthProblem,
	scheduleOnPublishing,
	ScheduleRequestSchema,
	statusAt,
	transition,
	WithdrawalSchema,
	type ElectionAction,
	type ElectionStatus,
} from '@quorate/core';
import * as v from 'valibot';
import type { Context } from '../../context';
import { asOrganizer, ownElection } from '../../domain/access';
import { recordSchedule } from '../../domain/lifecycle/schedule';
import { catchUp, recordStatus } from '../../domain/lifecycle/status';
import { textAll } from '../../domain/outbox/queue';
import { accepted, Refusal } from '../../domain/refusal';
import { takeInMembers } from '../../domain/roll/votes';
import { parse } from '../../http/input';
import type { Account } from '../../store/accounts';
import type { ElectionRecord, ElectionView } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { requireRevision } from './drafts';

interface Move {
	readonly context: Context;
	readonly tx: Transaction;
	readonly account: Account;
	readonly election: ElectionView;
	readonly now: Date;
	readonly body: unknown;
}

/** One of the organizer's moves, made under the election's exclusive lock. Each can be repeated. */
type Action = (move: Move) => Promise<void>;

const PublishBody = v.object({ textList: v.optional(v.boolean()) });

/** The status that an action leads to, or null if it has been done already. */
function statusAfter(
	election: ElectionRecord,
	action: ElectionAction,
	now: Date,
): ElectionStatus | null {
	const step = transition(election, action, now);
	switch (step.kind) {
		case 'already_done':
			return null;
		case 'wrong_state':
			throw new Refusal('wrong_state');
		case 'closing_passed':
			throw new Refusal('invalid', { problems: { closesAt: 'closingPassed' } });
		case 'move':
			return step.to;
	}
}

const open: Action = async ({ context, tx, account, election: draft, now, body }) => {
	if (draft.status !== 'draft') return void statusAfter(draft, 'open', now);
	const { textList } = parse(PublishBody, body);
	requireRevision(draft, body);
	const { opensAt, closesAt } = scheduleOnPublishing(draft, now);
	const times = { opensAt: new Date(opensAt), closesAt: new Date(closesAt) };
	const election = { ...draft, ...times };
	const status = statusAfter(election, 'open', now);
	if (lengthProblem(times) === 'votingLong') {
		throw new Refusal('invalid', { problems: { closesAt: 'votingLong' } });
	}
	await tx.elections.update(draft.id, { ...times, wasPublished: true });
	if (draft.groupId) await takeInMembers(tx, draft, draft.groupId);
	else await tx.alerts.addForAll({ rollId: draft.id, kind: 'invite', createdAt: now }, 'listed');
	if (textList) await textAll(context, tx, account, draft.groupId ?? draft.id, 'listed');
	if (status) await recordStatus(tx, election, status, now);
};

const end =
	(action: 'close' | 'cancel'): Action =>
	async ({ tx, election, now }) => {
		const status = statusAfter(election, action, now);
		if (status) await recordStatus(tx, election, status, now);
	};

const schedule: Action = async ({ tx, election, now, body }) => {
	if (!isUnderway(statusAt(election, now))) throw new Refusal('wrong_state');
	const times = accepted(checkScheduleChange(election, parse(ScheduleRequestSchema, body), now));
	await catchUp(tx, await recordSchedule(tx, election, times, now), now);
};

const withdraw: Action = async ({ tx, election, now, body }) => {
	const { reason } = parse(WithdrawalSchema, body);
	if (election.withdrawalReason) return;
	if (statusAt(election, now) !== 'open') throw new Refusal('wrong_state');
	await tx.elections.update(election.id, { withdrawalReason: reason });
	await recordStatus(tx, election, 'closed', now);
};

/** By the last part of their routes. */
export const ACTIONS = { open, close: end('close'), cancel: end('cancel'), schedule, withdraw };

export function actOnElection(
	context: Context,
	account: Account,
	id: string,
	act: Action,
	body: unknown,
): Promise<ElectionView> {
	return asOrganizer(context.store, account, id, async (tx, election) => {
		await tx.alerts.markAllRead([account.id], id);
		await act({ context, tx, account, election, now: context.clock.now(), body });
		return ownElection(tx, account, id);
	});
}
