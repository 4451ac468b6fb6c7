import { HOUR, SECOND, toMillis, type Election } from '@quorate/core';

/** Long enough to read a verdict out. */
const TURN_MS = 20 * SECOND;
/** After this, the meeting is over and the next one's members need the code. */
const VERDICT_LIFE_MS = HOUR;

type Vote = Pick<Election, 'id' | 'status' | 'opensAt' | 'closedAt'>;

/** The vote from which the screen was opened, and when. */
export interface Entry {
	readonly id: string;
	readonly at: number;
}

const changedAt = ({ closedAt, opensAt }: Vote): number => toMillis(closedAt ?? opensAt);

/** Which of a group's votes the room sees: whichever opened or closed last, else the next to open. */
export function voteOnStage(votes: readonly Vote[], now: number, entry?: Entry): string | null {
	const latestFirst = [...votes].sort((a, b) => changedAt(b) - changedAt(a));
	const underway = latestFirst.filter(({ status }) => status === 'open' || status === 'scheduled');
	const open = underway.filter((vote) => vote.status === 'open' || changedAt(vote) <= now);
	const closed = latestFirst.filter(({ status }) => status === 'closed');
	const lastOpening = open[0] ? changedAt(open[0]) : -Infinity;
	const lastClosing = closed[0] ? changedAt(closed[0]) : -Infinity;

	const isEntryCurrent = entry && Math.max(lastOpening, lastClosing) <= entry.at;
	if (isEntryCurrent && underway.some(({ id }) => id === entry.id)) return entry.id;

	// Votes that closed together take turns.
	const together = closed.filter((vote) => lastClosing - changedAt(vote) < SECOND);
	const age = Math.max(0, now - lastClosing);
	const life = open.length > 0 ? together.length * TURN_MS : VERDICT_LIFE_MS;
	const shown =
		lastClosing > lastOpening && age < life
			? together[Math.floor(age / TURN_MS) % together.length]
			: (open[0] ?? underway.at(-1));
	return shown?.id ?? null;
}
