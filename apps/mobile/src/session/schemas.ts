import { IDENTITY_STATUSES, type Tokens, type User } from '@quorate/core';
import * as v from 'valibot';

export const TokensSchema: v.GenericSchema<Tokens> = v.object({
	accessToken: v.string(),
	refreshToken: v.string(),
});

export const UserSchema: v.GenericSchema<User> = v.object({
	id: v.string(),
	phone: v.string(),
	displayName: v.string(),
	selfieUrl: v.nullable(v.string()),
	identityStatus: v.picklist(IDENTITY_STATUSES),
	createdAt: v.string(),
});

/** A sign-in that waits for its code. Its times are the phone's, which is all there is at launch. */
export const CodeStepSchema = v.object({
	phone: v.string(),
	/** `earlier` means that another request asked for the text, and its outcome is unknown here. */
	text: v.picklist(['sent', 'unconfirmed', 'earlier']),
	attemptId: v.pipe(v.string(), v.uuid()),
	resendAt: v.number(),
});

export type CodeStep = v.InferOutput<typeof CodeStepSchema>;

/** What the sign-in screen says about the last sign-in's end. */
export const EndingSchema = v.picklist([
	'expired',
	'voteNotCast',
	'voteUnconfirmed',
	'notDeleted',
	'deleted',
]);

export type Ending = v.InferOutput<typeof EndingSchema>;
