import { ERRORS, SECOND, type ErrorBody, type ErrorCode, type Receipt } from '@quorate/core';
import type { AxiosResponse } from 'axios';

/** A call that did not succeed. `unreachable` means that it may or may not have arrived. */
export class ApiFailure extends Error {
	readonly code: ErrorCode | 'unreachable';
	readonly fields: Readonly<Record<string, string>>;
	readonly receipt: Receipt | undefined;
	readonly retryAfterMs: number;

	constructor(response?: AxiosResponse<Partial<ErrorBody> | undefined>) {
		const refusal = response?.data?.error;
		super(refusal?.message);
		if (!response) this.code = 'unreachable';
		else if (response.status === ERRORS.signed_out.status) this.code = 'signed_out';
		else this.code = refusal && refusal.code in ERRORS ? refusal.code : 'internal';
		this.fields = refusal?.fields ?? {};
		this.receipt = response?.data?.receipt;
		this.retryAfterMs = Number(response?.headers['retry-after'] ?? 0) * SECOND;
	}
}

export function failedWith(
	error: unknown,
	...codes: readonly ApiFailure['code'][]
): error is ApiFailure {
	return error instanceof ApiFailure && codes.includes(error.code);
}

/** Whether a call that failed like this may have taken effect all the same. */
export function leavesDoubt(error: unknown): boolean {
	return failedWith(error, 'unreachable', 'unavailable', 'internal');
}
