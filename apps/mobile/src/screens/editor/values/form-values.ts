import {
	DAY,
	ELECTION_TYPES,
	RESULT_VISIBILITIES,
	SHARE_BASES,
	SHARES_NEEDED,
} from '@quorate/core';
import * as v from 'valibot';
import { AttemptSchema } from '../../../api/elections/save-attempt';
import { OptionRowSchema } from './option-rows';

export const QUORUM_KINDS = ['none', 'ballots', 'percent', 'majority'] as const;

const instantOrNull = v.nullish(v.number(), null);

/**
 * Holds the fields of every type, so that switching type and back loses nothing. The phone stores
 * it, so each field needs a default: a blank form takes it, and so does one from an earlier release.
 */
export const FormValuesSchema = v.object({
	id: v.string(),
	title: v.optional(v.string(), ''),
	description: v.optional(v.string(), ''),
	type: v.optional(v.picklist(ELECTION_TYPES), 'single'),
	options: v.pipe(v.array(OptionRowSchema), v.readonly()),
	/** Null while the seats decide. */
	maxSelections: v.nullish(v.number(), null),
	votesPerVoter: v.nullish(v.number(), 3),
	/** Null for "now". */
	opensAt: instantOrNull,
	/** Null while `lengthMs` decides. */
	closesAt: instantOrNull,
	lengthMs: v.optional(v.number(), DAY),
	resultVisibility: v.optional(v.picklist(RESULT_VISIBILITIES), 'after_close'),
	requireReview: v.optional(v.boolean(), false),
	group: v.nullish(v.object({ id: v.string(), name: v.string() }), null),
	listedOnly: v.optional(v.boolean(), false),
	/** The people to list, as pasted. */
	list: v.optional(v.string(), ''),
	/** How many the draft being edited has on its list. */
	alreadyListed: v.optional(v.number(), 0),

	/** Null while the labels decide whether it is a motion. */
	motionChoice: v.nullish(v.boolean(), null),
	needed: v.optional(v.picklist(SHARES_NEEDED), 'most'),
	base: v.optional(v.picklist(SHARE_BASES), 'votes'),
	seats: v.optional(v.number(), 1),
	quorumKind: v.optional(v.picklist(QUORUM_KINDS), 'none'),
	/** As typed: a number of ballots, or a percentage. */
	quorumSize: v.optional(v.string(), ''),
	/** Whether shares of the eligible are offered. Without a list, they are just whoever came. */
	knowsEligible: v.optional(v.boolean(), false),

	/** The revisions that saving may overwrite: the draft being edited, and this form's tries at it. */
	replaces: v.optional(v.array(v.string()), []),
	/** The opening that the draft already has, which may stay although it has passed. */
	savedOpensAt: instantOrNull,
	/** Set from just before these very values are sent, until one of them changes. */
	attempt: v.nullish(AttemptSchema, null),
});
export type FormValues = Readonly<v.InferOutput<typeof FormValuesSchema>>;

export type ChangeValues = (
	change: Partial<FormValues> | ((values: FormValues) => Partial<FormValues>),
) => void;

/** Messages keyed by field, or by an option row's key. */
export type FormErrors = Readonly<Record<string, string | undefined>>;
