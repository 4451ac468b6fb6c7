import {
	foldRounds,
	nameFinder,
	type Election,
	type FoldedRounds,
	type RankedResult,
} from '@quorate/core';
import { t } from 'i18next';
import { nameList } from './name-text';

interface ToldRounds extends Pick<FoldedRounds, 'rounds'> {
	/** Stands for the rounds that came before `rounds`. */
	readonly opening: { readonly title: string; readonly text: string } | null;
}

/** A ranked count as both the screen and the report tell it. */
export function toldRounds(election: Election, result: RankedResult): ToldRounds {
	const { unvotedIds, rounds } = foldRounds(result.tallies.rounds);
	const last = unvotedIds.length;
	if (last === 0) return { opening: null, rounds };
	const names = nameList(unvotedIds.map(nameFinder(election, result)));
	const unvoted = t(result.final ? 'results.unvoted' : 'results.unvotedSoFar', { names });
	const text = `${unvoted} ${t('results.othersAsIn', { number: last + 1 })}`;
	return { opening: { title: t('results.foldedRounds', { last }), text }, rounds };
}
