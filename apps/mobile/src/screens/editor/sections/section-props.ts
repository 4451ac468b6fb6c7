import type { Anchor } from '../useErrorAnchors';
import type { ChangeValues, FormErrors, FormValues } from '../values/form-values';

/** A section takes only its own fields, so that typing in one renders no other. */
export type SectionProps<Field extends keyof FormValues> = Pick<FormValues, Field> & {
	readonly errors: FormErrors;
	readonly change: ChangeValues;
	readonly anchor: Anchor;
};
