import {
	BallotIdSchema,
	check,
	checkChoices,
	maxChoices,
	RECEIPT_CODE_LENGTH,
	statusAt,
	toIso,
	votingObstacle,
	type BallotRules,
	type Checked,
	type Receipt,
} from '@quorate/core';
import { LRUCache } from 'lru-cache';
import type { KeyObject } from 'node:crypto';
import type { Context } from '../../context';
import type { Claims } from '../../crypto/access-token';
import { randomCode } from '../../crypto/random-code';
import type { Cast } from '../../store/ballots';
import { accountOf } from '../account';
import { receiptOf } from '../present-election';
import { accepted, Refusal } from '../refusal';
import { seal } from './seal';
import { trustLink } from './trust-link';

interface BoxRules extends BallotRules {
	readonly key: KeyObject;
}

interface Submission extends Claims {
	readonly electionId: string;
	readonly body: unknown;
}

export interface CastOutcome {
	readonly receipt: Receipt;
	readonly isNew: boolean;
}

/** Takes a good ballot in one trip to the database, and asks why only when one is not taken. */
export class BallotBox {
	// A published election's type and options never change, so no process can hold a stale copy.
	private readonly rules = new LRUCache<string, BoxRules>({
		max: 1000,
		ignoreFetchAbort: true,
		fetchMethod: async (id) => {
			const election = await this.context.store.elections.find({ id });
			if (!election || election.status === 'draft') return undefined;
			const { type, options, maxSelections, votesPerVoter } = election;
			return { type, options, maxSelections, votesPerVoter, key: this.context.keys.ballotBox(id) };
		},
	});

	constructor(private readonly context: Context) {}

	async cast(submission: Submission): Promise<CastOutcome> {
		// The second try is for a voter who was admitted between the first and its explanation.
		const outcome = (await this.tryCast(submission)) ?? (await this.tryCast(submission));
		if (!outcome) throw new Error('A ballot was not taken, and no rule says why.');
		return outcome;
	}

	private async tryCast(submission: Submission): Promise<CastOutcome | null> {
		const now = this.context.clock.now();
		const rules = await this.rules.fetch(submission.electionId);
		const cast = rules && (await this.prepare(submission, rules, now));
		if (cast?.ok && (await this.context.store.ballots.cast(cast.value))) {
			const { clientBallotId, receiptCode } = cast.value;
			return { receipt: { clientBallotId, receiptCode, castAt: toIso(now) }, isNew: true };
		}
		const receipt = await this.earlierReceiptOrRefusal(submission, now);
		if (receipt) return { receipt, isNew: false };
		if (cast) accepted(cast);
		return null;
	}

	private async prepare(
		submission: Submission,
		rules: BoxRules,
		castAt: Date,
	): Promise<Checked<Cast>> {
		const { electionId, userId, sessionId, body } = submission;
		const ballotId = check(BallotIdSchema, body);
		if (!ballotId.ok) return ballotId;
		const picked = checkChoices(rules, body, userId);
		if (!picked.ok) return picked;

		// Only a ranking keeps its order: the order of taps could mark a ballot.
		let ids = rules.type === 'ranked' ? picked.value : picked.value.toSorted();
		let slots = maxChoices(rules);
		if (rules.type === 'open') {
			const link = await trustLink(this.context, electionId, userId, picked.value);
			if (!link.ok) return link;
			ids = link.value;
			slots += 1;
		}
		const { clientBallotId } = ballotId.value;
		const receiptCode = randomCode(RECEIPT_CODE_LENGTH);
		const sealed = seal(rules.key, ids, slots);
		return {
			ok: true,
			value: { electionId, userId, sessionId, clientBallotId, receiptCode, castAt, sealed },
		};
	}

	private async earlierReceiptOrRefusal(
		submission: Submission,
		now: Date,
	): Promise<Receipt | null> {
		const account = await accountOf(this.context, submission);
		const election = await this.context.store.elections.view(submission.electionId, account.id);
		if (!election?.me) throw new Refusal('not_found');

		const receipt = receiptOf(election.me);
		const ballotId = check(BallotIdSchema, submission.body);
		if (ballotId.ok && ballotId.value.clientBallotId === election.me.clientBallotId) return receipt;

		const obstacle = votingObstacle(statusAt(election, now), election.me);
		if (obstacle) throw new Refusal(obstacle, { receipt: receipt ?? undefined });
		return null;
	}
}
