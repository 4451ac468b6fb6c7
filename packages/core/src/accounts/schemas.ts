import * as v from 'valibot';
import { problem } from '../api/problems';
import { parseSignInCode } from '../codes/codes';
import { LIMITS } from '../limits';
import { PhoneSchema } from '../phone-numbers/phone-numbers';
import { textSchema } from '../text/text';

export const CodeRequestSchema = v.object({ phone: PhoneSchema });

export const VerifySchema = v.object({
	phone: PhoneSchema,
	code: v.pipe(
		v.string(problem('signInCodeShape')),
		v.transform(parseSignInCode),
		v.string(problem('signInCodeShape')),
	),
	attemptId: v.optional(v.pipe(v.string(), v.uuid())),
});

export const RefreshSchema = v.object({
	refreshToken: v.string(),
	lastAccessToken: v.optional(v.string()),
});

export const ProfileSchema = v.object({
	displayName: textSchema({
		length: LIMITS.displayName,
		tooShort: 'nameEmpty',
		tooLong: 'nameLong',
	}),
});
