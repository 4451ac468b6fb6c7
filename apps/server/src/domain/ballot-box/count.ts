import {
	countInstantRunoff,
	countPlurality,
	countTrust,
	type BallotPile,
	type Counting,
} from '@quorate/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../../context';
import type { ResultRecord } from '../../store/ballots';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import { unseal } from './seal';

type Outcome = Pick<ResultRecord, 'tallies' | 'winnerIds'>;

interface OpenedBox {
	readonly ballotCount: number;
	/** Sorted, so that their order says nothing of when a ballot was cast. */
	readonly piles: BallotPile[];
	/** Open voting only: each voter followed by their picks. Never stored. */
	readonly trustLinks: string[][];
}

async function openBox(
	{ keys }: Context,
	tx: Transaction,
	election: ElectionRecord,
): Promise<OpenedBox> {
	const key = keys.ballotBox(election.id);
	const counts = new Map<string, number>();
	const trustLinks: string[][] = [];
	let ballotCount = 0;
	await tx.ballots.forEachSealed(election.id, (sealed) => {
		const ids = unseal(key, sealed);
		if (election.type === 'open') trustLinks.push(ids);
		const choices = (election.type === 'open' ? ids.slice(1) : ids).join();
		counts.set(choices, (counts.get(choices) ?? 0) + 1);
		ballotCount += 1;
	});

	const piles = [...counts.keys()]
		.sort()
		.map((choices) => ({ choices: choices.split(','), count: counts.get(choices) ?? 0 }));
	return { ballotCount, piles, trustLinks };
}

async function inTurns<T>(counting: Counting<T>): Promise<T> {
	for (;;) {
		await nextTurn();
		const step = counting.next();
		if (step.done) return step.value;
	}
}

async function trustOutcome(
	people: readonly string[],
	links: readonly string[][],
): Promise<Outcome> {
	const numbers = new Map(people.map((id, index) => [id, index]));
	const numberOf = (id: string = ''): number => {
		const number = numbers.get(id);
		if (number === undefined) throw new Error('A ballot names someone who was not admitted.');
		return number;
	};
	const ballots = links.map(([voter, ...picks]) => ({
		voter: numberOf(voter),
		picks: picks.map(numberOf),
	}));
	const places = await inTurns(countTrust(people.length, ballots));
	const scores = places.map(({ person, score, rank }) => ({
		participantId: people[person] ?? '',
		score,
		rank,
	}));
	const winners = scores.filter(({ rank }) => rank === 1);
	return { tallies: { scores }, winnerIds: winners.map(({ participantId }) => participantId) };
}

async function outcomeOf(
	tx: Transaction,
	election: ElectionRecord,
	box: OpenedBox,
): Promise<Outcome> {
	switch (election.type) {
		case 'single':
		case 'multiple': {
			const { winnerIds, ...tallies } = countPlurality(election.options, box.piles);
			return { tallies, winnerIds };
		}
		case 'ranked': {
			const candidateIds = election.options.map(({ id }) => id);
			const { winnerIds, ...tallies } = await inTurns(countInstantRunoff(candidateIds, box.piles));
			return { tallies, winnerIds };
		}
		case 'open':
			// Read after the ballots, so that a live count knows everyone whom they name.
			return trustOutcome(await tx.participants.admittedIds(election.id), box.trustLinks);
	}
}

/**
 * Counts the box and stores the result, under the election's `count` lock. The final count also
 * replaces the sealed ballots with their piles.
 */
export async function countBallots(
	context: Context,
	tx: Transaction,
	election: ElectionRecord,
	kind: 'live' | 'final',
): Promise<ResultRecord> {
	const box = await openBox(context, tx, election);
	const result: ResultRecord = {
		electionId: election.id,
		final: kind === 'final',
		ballotCount: box.ballotCount,
		...(await outcomeOf(tx, election, box)),
		computedAt: context.clock.now(),
	};
	await tx.results.save(result);
	if (result.final) await tx.ballots.replaceSealedWith(election.id, box.piles);
	return result;
}
