import {
	checkElection,
	closingProblem,
	isBlank,
	plainCharacters,
	RulesSchema,
	takesShare,
	toIso,
	type ElectionFields,
	type IsoTime,
	type Quorum,
	type Rules,
	type Schedule,
} from '@quorate/core';
import { t } from 'i18next';
import * as v from 'valibot';
import { halfSavedRevision } from '../../../api/elections/save-attempt';
import type { FormErrors, FormValues } from './form-values';
import { isMotion } from './motion';
import { filledRows } from './option-rows';
import { usualPicks } from './picks';

export function scheduleOf(
	values: Pick<FormValues, 'opensAt' | 'closesAt' | 'lengthMs'>,
	now: number,
): Schedule<IsoTime> {
	const opensAt = values.opensAt ?? now;
	return { opensAt: toIso(opensAt), closesAt: toIso(values.closesAt ?? opensAt + values.lengthMs) };
}

function upToOptionCount(count: number, { options }: FormValues): number {
	return Math.min(count, Math.max(1, filledRows(options).length));
}

/** A share of the eligible lapses while neither a list nor a group says who they are. */
export function sharesInForce(values: FormValues): Pick<FormValues, 'base' | 'quorumKind'> {
	const { base, quorumKind, knowsEligible } = values;
	return {
		base: knowsEligible || base !== 'eligible' ? base : 'votes',
		quorumKind: knowsEligible || quorumKind === 'ballots' ? quorumKind : 'none',
	};
}

export const hasOwnList = ({
	group,
	listedOnly,
}: Pick<FormValues, 'group' | 'listedOnly'>): boolean => listedOnly && !group;

export const listInForce = (values: FormValues): string => (hasOwnList(values) ? values.list : '');

function quorumOf(values: FormValues): Quorum | null {
	const digits = plainCharacters(values.quorumSize).trim();
	// "1.000" is a thousand to some and one to others.
	const size = /^\d+$/.test(digits) ? Number(digits) : 0;
	const quorums = {
		none: null,
		ballots: { ballots: size },
		percent: { percent: size },
		majority: { majority: true },
	} as const;
	return quorums[sharesInForce(values).quorumKind];
}

function rulesOf(values: FormValues): Rules {
	const needed = takesShare(values.type) ? values.needed : 'most';
	return {
		needed,
		of: needed !== 'most' || isMotion(values) ? sharesInForce(values).base : 'votes',
		seats: values.type === 'multiple' ? upToOptionCount(values.seats, values) : 1,
		quorum: quorumOf(values),
	};
}

export function toFields(values: FormValues, now: number): ElectionFields & { id: string } {
	const { id, title, description, type, resultVisibility, group } = values;
	const picks = values.maxSelections ?? usualPicks(values.seats);
	return {
		id,
		title,
		description,
		type,
		resultVisibility,
		groupId: group?.id ?? null,
		listedOnly: hasOwnList(values),
		requireReview: values.requireReview && !group,
		...scheduleOf(values, now),
		timing: {
			opens: values.opensAt === null ? 'now' : 'picked',
			closes: values.closesAt === null ? 'length' : 'picked',
		},
		options: filledRows(type === 'open' ? [] : values.options).map(({ label, isAbstain }) => ({
			label,
			isAbstain: isAbstain && type === 'single',
		})),
		maxSelections: type === 'multiple' ? upToOptionCount(picks, values) : null,
		votesPerVoter: type === 'open' ? values.votesPerVoter : null,
		isMotion: isMotion(values),
		rules: rulesOf(values),
	};
}

/** What to show of a form in progress: it leaves out a quorum whose number has yet to be typed. */
export function fieldsSoFar(values: FormValues, now: number): ElectionFields {
	return toFields(
		v.is(RulesSchema, rulesOf(values)) ? values : { ...values, quorumKind: 'none' },
		now,
	);
}

export function isSameElection(one: FormValues, other: FormValues): boolean {
	const sent = (values: FormValues): string =>
		JSON.stringify([toFields(values, 0), listInForce(values)]);
	return sent(one) === sent(other);
}

/** Moves messages from the API's paths, which count only filled options, to the form's rows. */
export function toFormErrors(
	values: FormValues,
	messages: Readonly<Record<string, string>>,
): FormErrors {
	const rows = filledRows(values.options);
	return Object.fromEntries(
		Object.entries(messages).map(([path, message]) => {
			const [field = path, index] = path.split('.');
			return [rows[Number(index)]?.key ?? field, message];
		}),
	);
}

/** Whether saving would pass off as whole a list that another form left unfinished. */
function keepsHalfList({ id, replaces, listedOnly, list }: FormValues): boolean {
	return replaces.includes(halfSavedRevision(id)) && listedOnly && isBlank(list);
}

export function scheduleErrors(
	values: Pick<FormValues, 'opensAt' | 'closesAt' | 'lengthMs' | 'savedOpensAt'>,
	now: number,
): Partial<Record<keyof Schedule, string>> {
	const { opensAt, savedOpensAt } = values;
	if (opensAt !== null && opensAt < now && opensAt !== savedOpensAt) {
		return { opensAt: t('problem.openingPassed') };
	}
	const problem = closingProblem(scheduleOf(values, now), now);
	return problem ? { closesAt: t(`problem.${problem}`) } : {};
}

export function errorsOf(values: FormValues, now: number): FormErrors {
	const checked = checkElection(toFields(values, now));
	const messages = Object.entries(checked.ok ? {} : checked.problems).map(
		([path, key]) => [path, t(`problem.${key}`)] as const,
	);
	return toFormErrors(values, {
		...Object.fromEntries(messages),
		...scheduleErrors(values, now),
		...(keepsHalfList(values) && { list: t('editor.voters.pasteAgain') }),
	});
}
