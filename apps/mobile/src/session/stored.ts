import * as v from 'valibot';

/** What the phone stored as JSON, or null when it is missing, damaged or of another shape. */
export function readStored<S extends v.GenericSchema>(
	schema: S,
	json: string | null | undefined,
): v.InferOutput<S> | null {
	const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
	return parsed.success ? parsed.output : null;
}
