import * as v from 'valibot';
import { IdSchema, TimeSchema } from '../api/conventions';
import { check, problem, type Checked, type Problem } from '../api/problems';
import { LIMITS, type Bounds } from '../limits';
import { lookKey, textSchema } from '../text/text';
import { toMillis } from '../time';
import { ELECTION_TYPES, RESULT_VISIBILITIES } from './types';

const OptionSchema = v.object({
	label: textSchema({ length: LIMITS.optionLabel, tooShort: 'labelEmpty', tooLong: 'labelLong' }),
	isAbstain: v.nullish(v.boolean(), false),
});

const ballotFields = {
	type: v.picklist(ELECTION_TYPES),
	options: v.nullish(v.array(OptionSchema), []),
	maxSelections: v.nullish(v.number(problem('maxSelectionsRange')), null),
	votesPerVoter: v.nullish(v.number(problem('votesPerVoterRange')), null),
};
const BallotDesignSchema = v.object(ballotFields);
const ScheduleSchema = v.object({ opensAt: TimeSchema, closesAt: TimeSchema });

const ElectionFieldsSchema = v.object({
	id: v.optional(IdSchema),
	title: textSchema({ length: LIMITS.title, tooShort: 'titleShort', tooLong: 'titleLong' }),
	description: v.nullish(
		textSchema({ length: LIMITS.description, tooLong: 'descriptionLong', multiline: true }),
		'',
	),
	...ballotFields,
	...ScheduleSchema.entries,
	resultVisibility: v.optional(v.picklist(RESULT_VISIBILITIES), 'after_close'),
	requireReview: v.optional(v.boolean(), false),
});

export type ElectionInput = v.InferInput<typeof ElectionFieldsSchema>;
export type ElectionFields = v.InferOutput<typeof ElectionFieldsSchema>;
type BallotDesign = v.InferOutput<typeof BallotDesignSchema>;
type Findings = Generator<[path: string, problem: Problem]>;

function* optionFindings({ type, options }: BallotDesign): Findings {
	if (type === 'open') {
		if (options.length > 0) yield ['options', 'notForType'];
		return;
	}
	if (options.length < LIMITS.options.min) yield ['options', 'optionsFew'];
	if (options.length > LIMITS.options.max) yield ['options', 'optionsMany'];
	const seen = new Set<string>();
	let abstainAllowed = type === 'single';
	for (const [index, { label, isAbstain }] of options.entries()) {
		const key = lookKey(label);
		if (seen.has(key)) yield [`options.${index}.label`, 'labelRepeated'];
		seen.add(key);
		if (isAbstain && !abstainAllowed) yield [`options.${index}.isAbstain`, 'abstainMisplaced'];
		if (isAbstain) abstainAllowed = false;
	}
}

function isCountWithin(count: number | null, { min, max }: Bounds): boolean {
	return count !== null && Number.isInteger(count) && count >= min && count <= max;
}

function* capFindings({ type, options, maxSelections, votesPerVoter }: BallotDesign): Findings {
	if (type !== 'multiple') {
		if (maxSelections !== null) yield ['maxSelections', 'notForType'];
	} else if (!isCountWithin(maxSelections, { min: 1, max: Math.max(1, options.length) })) {
		yield ['maxSelections', 'maxSelectionsRange'];
	}
	if (type !== 'open') {
		if (votesPerVoter !== null) yield ['votesPerVoter', 'notForType'];
	} else if (!isCountWithin(votesPerVoter, LIMITS.votesPerVoter)) {
		yield ['votesPerVoter', 'votesPerVoterRange'];
	}
}

// Each group is judged as soon as its own fields are readable, so a form gets all its errors at once.
function* crossFieldFindings(input: unknown): Findings {
	const design = v.safeParse(BallotDesignSchema, input);
	if (design.typed) {
		yield* optionFindings(design.output);
		yield* capFindings(design.output);
	}
	if (v.is(ScheduleSchema, input)) {
		const length = toMillis(input.closesAt) - toMillis(input.opensAt);
		if (length < LIMITS.votingMs.min) yield ['closesAt', 'votingShort'];
		if (length > LIMITS.votingMs.max) yield ['closesAt', 'votingLong'];
	}
}

/** The one judge of an election's fields, for the form and for the routes. */
export function checkElection(input: unknown): Checked<ElectionFields> {
	const fields = check(ElectionFieldsSchema, input);
	const findings = [...crossFieldFindings(input)];
	if (findings.length === 0) return fields;
	return {
		ok: false,
		problems: { ...Object.fromEntries(findings), ...(fields.ok ? {} : fields.problems) },
	};
}
