import * as v from 'valibot';
import { IdSchema } from '../api/conventions';
import type { Election } from '../elections/types';
import type { IsoTime } from '../time';

export interface Receipt {
	/** Which of the ballots that the voter's phones sent is the one that counts. */
	readonly clientBallotId: string;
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

/** An option, or a person in open voting. */
export interface BallotEntry {
	readonly id: string;
	readonly label: string;
}

/** What a ballot shows, which an unsaved form can supply as well as an election. */
export interface BallotContent extends Pick<
	Election,
	| 'title'
	| 'description'
	| 'type'
	| 'maxSelections'
	| 'votesPerVoter'
	| 'resultVisibility'
	| 'isMotion'
	| 'rules'
> {
	readonly turnout?: Election['turnout'];
	readonly options: readonly BallotEntry[];
}
