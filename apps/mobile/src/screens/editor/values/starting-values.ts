import { DAY, HOUR, MINUTE, toMillis, type Election, type Quorum } from '@quorate/core';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { FormValuesSchema, type FormValues } from './form-values';
import { motionChoiceFor } from './motion';
import { paddedRows, withAbstentionMarked } from './option-rows';
import { usualPicks } from './picks';

function quorumValues(quorum?: Quorum | null): Partial<FormValues> {
	if (!quorum) return {};
	if ('ballots' in quorum) return { quorumKind: 'ballots', quorumSize: String(quorum.ballots) };
	return 'percent' in quorum
		? { quorumKind: 'percent', quorumSize: String(quorum.percent), knowsEligible: true }
		: { quorumKind: 'majority', knowsEligible: true };
}

/** To the smallest unit that its chip names. */
function rounded(lengthMs: number): number {
	const unit = lengthMs < DAY ? MINUTE : HOUR;
	return Math.round(lengthMs / unit) * unit;
}

/** A new election with whatever `start` gives: its length, but not its times. */
export function newValues(start: Partial<Election> = {}): FormValues {
	const { options = [], rules, maxSelections, opensAt, closesAt } = start;
	const rows = options.map(({ label, isAbstain }) => ({ key: uuid(), label, isAbstain }));
	// Other types store no marks, so their words decide if the type is changed.
	const isSingle = start.type === 'single';
	return v.parse(FormValuesSchema, {
		...start,
		id: uuid(),
		options: paddedRows(isSingle ? rows : withAbstentionMarked(rows)),
		opensAt: null,
		closesAt: null,
		lengthMs: opensAt && closesAt ? rounded(toMillis(closesAt) - toMillis(opensAt)) : undefined,
		motionChoice: isSingle ? motionChoiceFor(rows, start.isMotion === true) : null,
		// A motion's majority is its default, and goes when the motion does.
		needed: start.isMotion && rules?.needed === 'majority' ? 'most' : rules?.needed,
		base: rules?.of,
		seats: rules?.seats,
		maxSelections: maxSelections === usualPicks(rules?.seats) ? null : maxSelections,
		knowsEligible: rules?.of === 'eligible' || Boolean(start.group ?? start.listedOnly),
		...quorumValues(rules?.quorum),
	});
}

/** What makes a form an edit of this draft. */
export function editing(draft: Election): Partial<FormValues> {
	return {
		id: draft.id,
		replaces: [draft.revision],
		savedOpensAt: toMillis(draft.opensAt),
		alreadyListed: draft.group ? 0 : draft.turnout.notJoined,
	};
}

export function draftValues(draft: Election): FormValues {
	const [opensAt, closesAt] = [toMillis(draft.opensAt), toMillis(draft.closesAt)];
	return {
		...newValues(draft),
		...editing(draft),
		opensAt: draft.timing.opens === 'picked' ? opensAt : null,
		...(draft.timing.closes === 'picked'
			? { closesAt, lengthMs: DAY }
			: { lengthMs: closesAt - opensAt }),
	};
}
