import { check, IdSchema } from '@quorate/core';
import type { GenericSchema, InferOutput } from 'valibot';
import { accepted, Refusal } from '../domain/refusal';

export function parse<S extends GenericSchema>(schema: S, input: unknown): InferOutput<S> {
	return accepted(check(schema, input ?? {}));
}

/** A path whose id is no uuid names nothing. */
export function pathId(param: unknown): string {
	const id = check(IdSchema, param);
	if (!id.ok) throw new Refusal('not_found');
	return id.value;
}

/** Routes about a roll stand under both. */
export const ROLL_PATHS = ['/elections/:id', '/groups/:id'] as const;
