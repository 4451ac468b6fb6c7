import { LIMITS, type Problem } from '@quorate/core';
import type { RequestHandler } from 'express';
import { Refusal } from '../domain/refusal';

const MAX_DEPTH = 8;

function problemOf(value: unknown, depth: number, maxLength: number): Problem | null {
	if (typeof value === 'string' && value.length > maxLength) return 'textHuge';
	if (Array.isArray(value) && value.length > LIMITS.jsonArrayLength) return 'listHuge';
	return depth > MAX_DEPTH ? 'invalid' : null;
}

function requireBounded(fields: unknown, maxLength: number, within: readonly string[] = []): void {
	if (typeof fields !== 'object' || fields === null) return;
	for (const [name, value] of Object.entries(fields)) {
		const path = [...within, name];
		const problem = problemOf(value, path.length, maxLength);
		if (problem) throw new Refusal('invalid', { problems: { [path.join('.')]: problem } });
		requireBounded(value, maxLength, path);
	}
}

/** Refuses what is far beyond any field's own limit, so that no route spends time on it. */
export const boundInput: RequestHandler = (req, _res, next) => {
	if (req.path.length > LIMITS.urlPartLength) throw new Refusal('not_found');
	requireBounded(req.query, LIMITS.urlPartLength);
	requireBounded(req.body, LIMITS.jsonStringLength);
	next();
};
