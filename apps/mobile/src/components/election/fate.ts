import type { Election, Result } from '@quorate/core';
import type { Tone } from '../../theme/palette';

export type Fate = 'winner' | 'elected' | 'tied' | 'eliminated' | 'lastSoFar';

/** What the verdict makes of an option or a person. A motion has no winner. */
export function fateOf(id: string, { isMotion, rules }: Election, result: Result): Fate | null {
	if (result.verdict?.tiedIds.includes(id)) return 'tied';
	if (!result.verdict || isMotion || !result.winnerIds.includes(id)) return null;
	return rules.seats > 1 ? 'elected' : 'winner';
}

/** Only a decision is green, and a count that decides nothing is grey. */
export function barTone(id: string, { final, verdict, winnerIds }: Result): Tone {
	if (!final) return 'primary';
	if (!verdict || verdict.outcome === 'no_quorum') return 'muted';
	return winnerIds.includes(id) && !verdict.tiedIds.includes(id) ? 'success' : 'primary';
}
