import {
	ERRORS,
	PROBLEMS,
	type Checked,
	type ErrorBody,
	type ErrorCode,
	type FieldProblems,
	type Receipt,
} from '@quorate/core';

interface Details {
	readonly problems?: FieldProblems;
	readonly receipt?: Receipt;
	readonly retryAfterMs?: number;
}

/** An expected "no", which becomes the API's error answer. */
export class Refusal extends Error {
	constructor(
		readonly code: ErrorCode,
		readonly details: Details = {},
		message: string = ERRORS[code].message,
	) {
		super(message);
	}

	get body(): ErrorBody {
		const { problems, receipt } = this.details;
		const fields =
			problems &&
			Object.fromEntries(Object.entries(problems).map(([path, key]) => [path, PROBLEMS[key]]));
		return { error: { code: this.code, message: this.message, fields }, receipt };
	}
}

export function accepted<T>(checked: Checked<T>): T {
	if (!checked.ok) throw new Refusal('invalid', { problems: checked.problems });
	return checked.value;
}
