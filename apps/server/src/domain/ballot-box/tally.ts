import {
	countInstantRunoff,
	countPlurality,
	countTrust,
	LIMITS,
	type Counting,
	type FinalCount,
} from '@quorate/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ResultRecord } from '../../store/ballots';
import type { ElectionRecord } from '../../store/elections';
import type { Transaction } from '../../store/store';
import type { OpenedBox } from './open-box';

type Tally = Pick<ResultRecord, 'tallies'> & Pick<FinalCount, 'lead'>;

async function inTurns<T>(counting: Counting<T>): Promise<T> {
	for (;;) {
		await nextTurn();
		const step = counting.next();
		if (step.done) return step.value;
	}
}

async function tallyTrust(
	admittedIds: readonly string[],
	links: readonly string[][],
): Promise<Tally> {
	const people = [...admittedIds];
	const numbers = new Map(people.map((id, index) => [id, index]));
	// A ballot can also name a deleted account whose phone has since joined again.
	function numberOf(id: string = ''): number {
		const number = numbers.get(id) ?? people.push(id) - 1;
		numbers.set(id, number);
		return number;
	}
	const ballots = links.map(([voter, ...picks]) => ({
		voter: numberOf(voter),
		picks: picks.map(numberOf),
	}));
	const { places, moreLevel } = await inTurns(countTrust(people.length, ballots));
	const placed = places.map(({ person, score, rank }) => ({
		participantId: people[person] ?? '',
		score,
		rank,
	}));
	const scores = placed.slice(0, LIMITS.tiedWinnersListed);
	return {
		tallies: { scores, moreLevel: moreLevel + placed.length - scores.length },
		lead: {
			leaderIds: placed.filter(({ rank }) => rank === 1).map(({ participantId }) => participantId),
		},
	};
}

/** Counts an opened box by the method of its election's type. */
export async function tally(
	tx: Transaction,
	election: ElectionRecord,
	box: OpenedBox,
): Promise<Tally> {
	const optionIds = election.options.map(({ id }) => id);
	switch (election.type) {
		case 'single':
		case 'multiple': {
			const tallies = { options: countPlurality(optionIds, box.piles) };
			return { tallies, lead: tallies };
		}
		case 'ranked': {
			const { winnerIds, rounds } = await inTurns(countInstantRunoff(optionIds, box.piles));
			return { tallies: { rounds }, lead: { leaderIds: winnerIds } };
		}
		case 'open':
			return tallyTrust(await tx.participants.admittedIds(election.id), box.trustLinks);
	}
}
