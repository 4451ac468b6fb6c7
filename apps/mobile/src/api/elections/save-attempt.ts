import * as v from 'valibot';

/** Stored with a form before it is sent, so that the server can be asked later whether it arrived. */
export const AttemptSchema = v.object({ revision: v.string(), publishes: v.boolean() });
export type Attempt = v.InferOutput<typeof AttemptSchema>;
