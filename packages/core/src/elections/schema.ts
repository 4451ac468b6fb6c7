import * as v from 'valibot';
import { IdSchema, TimeSchema } from '../api/conventions';
import { check, problem, type Checked, type Problem } from '../api/problems';
import { LIMITS, type Bounds } from '../limits';
import { lookKey, textSchema } from '../text/text';
import { DEFAULT_RULES, RulesSchema, shareNeeded, takesShare } from './rules';
import { lengthProblem, TimingSchema } from './schedule';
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
	isMotion: v.nullish(v.boolean(), false),
	rules: v.nullish(RulesSchema, {}),
};
const BallotDesignSchema = v.object(ballotFields);
const ScheduleSchema = v.object({ opensAt: TimeSchema, closesAt: TimeSchema });

const ElectionFieldsSchema = v.object({
	id: v.optional(IdSchema),
	revision: v.optional(IdSchema),
	title: textSchema({ length: LIMITS.title, tooShort: 'titleShort', tooLong: 'titleLong' }),
	description: v.nullish(
		textSchema({ length: LIMITS.description, tooLong: 'descriptionLong', multiline: true }),
		'',
	),
	...ballotFields,
	...ScheduleSchema.entries,
	timing: v.nullish(TimingSchema, {}),
	resultVisibility: v.optional(v.picklist(RESULT_VISIBILITIES), 'after_close'),
	groupId: v.nullish(IdSchema),
	listedOnly: v.optional(v.boolean()),
	requireReview: v.optional(v.boolean(), false),
});

/** Names the revision of a draft that a change or publishing is meant for. */
export const PreconditionSchema = v.object({
	ifRevision: v.optional(IdSchema),
	revision: v.optional(IdSchema),
});

export const WithdrawalSchema = v.object({
	reason: textSchema({
		length: LIMITS.withdrawalReason,
		tooShort: 'reasonShort',
		tooLong: 'reasonLong',
	}),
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

/** For, against, and at most an abstention after them. */
export function hasMotionShape(options: readonly { readonly isAbstain: boolean }[]): boolean {
	return (
		options.length <= 3 && options.every(({ isAbstain }, index) => isAbstain === (index === 2))
	);
}

function* ruleFindings({ type, options, isMotion, rules }: BallotDesign): Findings {
	if (isMotion && type !== 'single') yield ['isMotion', 'notForType'];
	else if (isMotion && !hasMotionShape(options)) yield ['isMotion', 'motionShape'];

	for (const rule of ['needed', 'of'] as const) {
		if (!takesShare(type) && rules[rule] !== DEFAULT_RULES[rule]) {
			yield [`rules.${rule}`, 'notForType'];
		}
	}
	if (rules.seats === DEFAULT_RULES.seats) return;
	if (type !== 'multiple') yield ['rules.seats', 'notForType'];
	else if (rules.seats > options.length) yield ['rules.seats', 'seatsRange'];
}

// Each group is judged as soon as its own fields are readable, so a form gets all its errors at once.
function* crossFieldFindings(input: unknown): Findings {
	const design = v.safeParse(BallotDesignSchema, input);
	if (design.typed) {
		yield* optionFindings(design.output);
		yield* capFindings(design.output);
		yield* ruleFindings(design.output);
	}
	const length = v.is(ScheduleSchema, input) && lengthProblem(input);
	if (length) yield ['closesAt', length];
}

function withMotionRule(fields: ElectionFields): ElectionFields {
	const { isMotion, rules } = fields;
	return { ...fields, rules: { ...rules, needed: shareNeeded(rules.needed, isMotion) } };
}

/** The one judge of an election's fields, for the form and for the routes. */
export function checkElection(input: unknown): Checked<ElectionFields> {
	const fields = check(ElectionFieldsSchema, input);
	const findings = [...crossFieldFindings(input)];
	if (fields.ok && findings.length === 0) return { ok: true, value: withMotionRule(fields.value) };
	return {
		ok: false,
		problems: { ...Object.fromEntries(findings), ...(fields.ok ? {} : fields.problems) },
	};
}
