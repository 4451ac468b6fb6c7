import * as v from 'valibot';

/** Stored with a form before it is sent, so that the server can be asked later whether it arrived. */
export const AttemptSchema = v.object({ revision: v.string(), publishes: v.boolean() });
export type Attempt = v.InferOutput<typeof AttemptSchema>;

/**
 * A list takes several requests. Until the last has arrived, a draft's revision is its own id, so
 * that no phone takes it for saved, or publishes it.
 */
export const halfSavedRevision = (electionId: string): string => electionId;
