import { decide } from '@quorate/core';
import type { Context } from '../../context';
import { tellOperator } from '../../messaging/tell-operator';
import type { ResultRecord } from '../../store/ballots';
import type { ElectionRecord, ElectionView } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { turnoutOf } from '../roll/headcount';
import { openBox, type OpenedBox } from './open-box';
import { tally } from './tally';

async function resultOf(
	{ clock }: Context,
	tx: Transaction,
	election: ElectionView,
	box: OpenedBox,
): Promise<ResultRecord> {
	const { tallies, lead } = await tally(tx, election, box);
	const counted = { ballotCount: box.ballotCount, unreadable: box.damaged.length };
	return {
		electionId: election.id,
		final: true,
		tallies,
		...counted,
		...decide(election, { ...counted, lead, eligible: turnoutOf(election).eligible }),
		computedAt: clock.now(),
	};
}

/** Stores a snapshot of an open election, under its `count` lock. */
export async function countLive(
	context: Context,
	tx: Transaction,
	election: ElectionView,
): Promise<ResultRecord> {
	const box = await openBox(context, tx, election);
	const result = { ...(await resultOf(context, tx, election, box)), final: false, verdict: null };
	await tx.results.save(result);
	return result;
}

/** Stores the result of a closed election, and replaces its sealed ballots with their piles. */
export async function countFinal(
	context: Context,
	tx: Transaction,
	election: ElectionView,
): Promise<void> {
	const { id, withdrawalReason } = election;
	await tx.lock('count', id);
	if (staysHidden(election)) return tx.ballots.removeSealed(id, []);

	const box = await openBox(context, tx, election);
	const result = await resultOf(context, tx, election, box);
	await tx.results.save(withdrawalReason ? { ...result, verdict: null, winnerIds: [] } : result);
	await tx.ballots.addPiles(id, box.piles);
	await tx.ballots.removeSealed(id, box.damaged);
	if (result.unreadable > 0) reportDamage(context, result);
}

function reportDamage(context: Context, { electionId, unreadable }: ResultRecord): void {
	context.log.error({ electionId, unreadable }, 'Sealed ballots are damaged');
	tellOperator(
		context,
		'Quorate found damaged ballots',
		`In election ${electionId}, ${unreadable} could not be read. They stay in sealed_ballots, and the rest were counted.`,
	);
}

/** A withdrawal shows nothing that the room had not seen. */
export function staysHidden({ withdrawalReason, resultVisibility }: ElectionRecord): boolean {
	return withdrawalReason !== null && resultVisibility === 'after_close';
}
