import * as v from 'valibot';
import { IdSchema } from '../api/conventions';
import type { Election } from '../elections/types';
import type { Group } from '../groups/types';
import { LIMITS } from '../limits';
import type { Result } from '../results/types';
import type { IsoTime } from '../time';

const FollowingSchema = v.object({
	/** Groups and elections. A phone adds those that it joins or creates. */
	rollIds: v.pipe(v.array(IdSchema), v.maxLength(LIMITS.rollsFollowed)),
	/** The server's own note of what the phone has been told. */
	seen: v.string(),
});

/** Without `following`, the server chooses the rolls and tells how they stand. */
export const ChangesRequestSchema = v.object({ following: v.nullish(FollowingSchema) });

export type Following = v.InferOutput<typeof FollowingSchema>;

export interface Change {
	readonly election: Election;
	/** The final one, once it is counted and for those who may see it. */
	readonly result: Result | null;
}

export interface Changes {
	/** To send with the next request. */
	readonly following: Following;
	readonly items: readonly Change[];
	/** Those whose settings, or the caller's standing in them, have changed. */
	readonly groups: readonly Group[];
	/** When the caller's newest alert was made, so that a phone knows when to fetch them. */
	readonly lastAlertAt: IsoTime | null;
}
