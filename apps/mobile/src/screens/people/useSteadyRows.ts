import type { Participant } from '@quorate/core';
import { useState } from 'react';

interface SteadyRows {
	readonly rows: readonly Participant[];
	readonly isDecided: (id: string) => boolean;
	readonly markDecided: (participant: Participant) => void;
}

/** Keeps a decided row in its place after the server drops it from the list, so that the next tap hits nobody by mistake. */
export function useSteadyRows(listed: readonly Participant[]): SteadyRows {
	const [decided, setDecided] = useState<readonly { participant: Participant; index: number }[]>(
		[],
	);
	const decidedIds = new Set(decided.map(({ participant }) => participant.id));
	const rows = listed.filter(({ id }) => !decidedIds.has(id));
	for (const { participant, index } of decided) rows.splice(index, 0, participant);

	return {
		rows,
		isDecided: (id) => decidedIds.has(id),
		markDecided(participant) {
			const index = rows.findIndex(({ id }) => id === participant.id);
			setDecided((earlier) =>
				[...earlier, { participant, index }].sort((a, b) => a.index - b.index),
			);
		},
	};
}
