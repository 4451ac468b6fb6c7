import * as v from 'valibot';
import { problem } from '../api/problems';
import { LIMITS } from '../limits';
import { PhoneSchema } from '../phone-numbers/phone-numbers';
import type { IsoTime } from '../time';

export interface Invitation {
	readonly id: string;
	readonly electionId: string;
	readonly phone: string | null;
	readonly channel: 'link' | 'sms';
	readonly state: 'sent' | 'failed' | 'accepted';
	readonly sentAt: IsoTime;
}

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

export type InviteRequest = v.InferOutput<typeof InviteSchema>;
