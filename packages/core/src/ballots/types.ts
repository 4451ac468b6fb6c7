import * as v from 'valibot';
import { IdSchema } from '../api/conventions';
import type { IsoTime } from '../time';

export interface Receipt {
	readonly receiptCode: string;
	readonly castAt: IsoTime;
}

/** Read apart from the choices, because a repeated id is answered before they are looked at. */
export const BallotIdSchema = v.object({ clientBallotId: IdSchema });

const ChoiceSchema = v.object({
	optionId: v.nullish(IdSchema),
	targetUserId: v.nullish(IdSchema),
	rank: v.nullish(v.number()),
});

export const BallotChoicesSchema = v.object({ choices: v.array(ChoiceSchema) });

export type Choice = v.InferOutput<typeof ChoiceSchema>;

export interface BallotSubmission {
	readonly clientBallotId: string;
	readonly choices: readonly Choice[];
}
