import {
	maxChoices,
	nameFinder,
	optionTotals,
	scorePercent,
	type Election,
	type PluralityResult,
	type RankedResult,
	type Result,
	type TrustResult,
	type Verdict,
} from '@quorate/core';
import { t } from 'i18next';
import { inSentence } from './name-text';
import { toldRounds } from './round-text';
import { ruleSentence } from './rule-text';
import type { TimeFormat } from './time-format';
import { timelineWords } from './timeline-text';
import { verdictSentence, verdictWords } from './verdict-text';

/** Only the lines that have text are kept. */
type Paragraph = readonly (string | false | undefined)[];

const entry = (label: string, value: string | number): string => `${inSentence(label)}: ${value}`;
const votesEntry = (label: string, count: number): string =>
	entry(label, t('results.votes', { count }));

function plainText(paragraphs: readonly Paragraph[]): string {
	return paragraphs
		.map((lines) => lines.filter(Boolean).join('\n'))
		.filter(Boolean)
		.join('\n\n');
}

function timesOf(election: Election, { inFull, zone }: TimeFormat): Paragraph {
	const { past } = timelineWords(election, election.status, inFull);
	return [
		...past.map(({ label, time, detail }) => entry(label, detail ? `${time}. ${detail}` : time)),
		t('overview.zone', { zone: zone() }),
	];
}

function thresholdsOf({ outcome, quorum, needed, base }: Verdict): Paragraph {
	// Without a quorum or a vote, no number of votes would have been enough.
	const wasContested = outcome !== 'no_quorum' && outcome !== 'no_votes';
	return [
		quorum !== null && t(outcome === 'no_quorum' ? 'report.quorumMissed' : 'report.quorumReached'),
		wasContested && needed !== null && t('report.needed', { needed, base }),
	];
}

function rulesOf(election: Election, result: Result | null): Paragraph {
	const { admitted, voted, notJoined } = election.turnout;
	const eligible = result?.verdict?.eligible ?? election.turnout.eligible;
	const hasCap = election.type === 'multiple' || election.type === 'open';
	return [
		entry(t('report.type'), t(`type.${election.type}`)),
		hasCap && entry(t('report.picks'), maxChoices(election)),
		t('rule.labelled', { rule: ruleSentence(election, eligible) }),
		entry(t('report.eligible'), eligible),
		entry(t('report.admitted'), admitted),
		entry(t('report.voted'), voted),
		entry(t('report.notJoined'), notJoined),
		...(result?.verdict ? thresholdsOf(result.verdict) : []),
	];
}

function optionCounts(election: Election, result: PluralityResult): Paragraph {
	const { contenders, abstentions } = optionTotals(election, result);
	return [
		...contenders.map(({ label, count }) => votesEntry(label, count)),
		abstentions !== null && entry(t('report.abstentions'), abstentions),
	];
}

function roundCounts(election: Election, result: RankedResult): Paragraph[] {
	const nameOf = nameFinder(election, result);
	const { opening, rounds } = toldRounds(election, result);
	const inFull = rounds.map(({ number, counts, exhausted, eliminatedId, tieBreak }): Paragraph => [
		t('results.round', { number }),
		...counts.map(({ optionId, count }) => votesEntry(nameOf(optionId), count)),
		exhausted > 0 && t('results.exhausted', { count: exhausted }),
		eliminatedId !== null && entry(t('results.eliminated'), inSentence(nameOf(eliminatedId))),
		tieBreak !== null && t(`results.tieBreak.${tieBreak}`),
	]);
	return opening ? [[entry(opening.title, opening.text)], ...inFull] : inFull;
}

function trustScores({ tallies: { scores, moreLevel } }: TrustResult): Paragraph {
	return [
		...scores.map(({ rank, displayName, score }) => {
			const percent = t('results.percent', { percent: scorePercent(score) });
			return `${rank}. ${entry(displayName, percent)}`;
		}),
		moreLevel > 0 && t('results.moreLevel', { count: moreLevel }),
		scores.length > 0 && t('results.roundedNote'),
	];
}

function countsOf(election: Election, result: Result | null): Paragraph[] {
	if (!result) return [[t('results.neverCounted')]];
	if (result.type === 'ranked') return roundCounts(election, result);
	return [result.type === 'open' ? trustScores(result) : optionCounts(election, result)];
}

/** A closed vote as plain text for the minutes. A withdrawn one whose count was hidden has no result. */
export function reportText(election: Election, result: Result | null, format: TimeFormat): string {
	const unreadable = result?.unreadable ?? 0;
	return plainText([
		[election.group?.name, election.title, election.description],
		[
			t('summary.organizer', { name: inSentence(election.organizerName) }),
			...timesOf(election, format),
		],
		rulesOf(election, result),
		...countsOf(election, result),
		[
			entry(t('report.result'), verdictSentence(verdictWords(election, result))),
			unreadable > 0 && t('results.unreadable', { count: unreadable }),
		],
	]);
}

/** Several votes' reports, with a line between them. */
export function reportsText(
	outcomes: readonly { readonly election: Election; readonly result: Result | null }[],
	format: TimeFormat,
): string {
	return outcomes
		.map(({ election, result }) => reportText(election, result, format))
		.join('\n\n----------\n\n');
}

/** Who was admitted, in alphabetical order. It cannot say who voted. */
export function admittedText(
	election: Election,
	names: readonly string[],
	format: TimeFormat,
): string {
	return plainText([
		[election.group?.name, election.title],
		timesOf(election, format),
		[entry(t('report.admitted'), names.length), t('report.admittedNote')],
		[...names].sort(new Intl.Collator().compare),
	]);
}
