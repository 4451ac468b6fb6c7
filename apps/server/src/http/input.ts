import { check, IdSchema, type Checked } from '@quorate/core';
import type { GenericSchema, InferOutput } from 'valibot';
import { Refusal } from './refusal';

export function accepted<T>(checked: Checked<T>): T {
	if (!checked.ok) throw new Refusal('invalid', { problems: checked.problems });
	return checked.value;
}

export function parse<S extends GenericSchema>(schema: S, input: unknown): InferOutput<S> {
	return accepted(check(schema, input ?? {}));
}

/** A path whose id is no uuid names nothing. */
export function pathId(param: unknown): string {
	const id = check(IdSchema, param);
	if (!id.ok) throw new Refusal('not_found');
	return id.value;
}
