import * as v from 'valibot';
import { IdSchema } from '../api/conventions';
import { LIMITS } from '../limits';
import { textSchema } from '../text/text';

const GroupNameSchema = textSchema({
	length: LIMITS.groupName,
	tooShort: 'groupNameShort',
	tooLong: 'groupNameLong',
});

export const GroupChangeSchema = v.partial(
	v.object({ name: GroupNameSchema, listedOnly: v.boolean(), requireReview: v.boolean() }),
);

export const NewGroupSchema = v.object({
	...GroupChangeSchema.entries,
	id: v.optional(IdSchema),
	name: GroupNameSchema,
	fromElectionId: v.nullish(IdSchema),
});

export type GroupChange = v.InferOutput<typeof GroupChangeSchema>;
export type NewGroup = v.InferOutput<typeof NewGroupSchema>;
