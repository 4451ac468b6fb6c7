import * as v from 'valibot';
import { problem } from '../api/problems';
import { LIMITS } from '../limits';
import { PhoneSchema } from '../phone-numbers/phone-numbers';
import { textSchema } from '../text/text';

export const InviteSchema = v.variant('channel', [
	v.object({ channel: v.literal('link') }),
	v.object({
		channel: v.literal('sms'),
		// Counted before any number is parsed, so an oversized list is refused quickly.
		phones: v.pipe(
			v.array(v.string(problem('phoneInvalid'))),
			v.minLength(1, problem('phonesFew')),
			v.maxLength(LIMITS.phonesPerInvite, problem('phonesMany')),
			v.array(PhoneSchema),
		),
	}),
]);

const ListedPersonSchema = v.object({
	phone: PhoneSchema,
	name: v.nullish(textSchema({ length: LIMITS.listedName, tooLong: 'listedNameLong' })),
});

export const ListSchema = v.object({
	people: v.pipe(
		v.array(v.unknown()),
		v.minLength(1, problem('phonesFew')),
		v.maxLength(LIMITS.peoplePerList, problem('peopleMany')),
		v.array(ListedPersonSchema),
	),
	text: v.optional(v.boolean(), false),
});

export type ListRequest = v.InferOutput<typeof ListSchema>;

/** Names the entries to text: those never texted, or those that failed. */
export const TextAllSchema = v.object({ state: v.picklist(['listed', 'failed']) });
