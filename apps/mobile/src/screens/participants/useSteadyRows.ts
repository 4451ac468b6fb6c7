import type { Participant } from '@quorate/core';
import { useState } from 'react';

interface SteadyRows {
	readonly rows: readonly Participant[];
	/** Holds the row where it is, as given. Pinning it again updates it there. */
	readonly pin: (participant: Participant) => void;
}

/** Keeps a tapped row in its place after the server drops it from the list, so that the next tap hits nobody by mistake. */
export function useSteadyRows(listed: readonly Participant[]): SteadyRows {
	const [pinned, setPinned] = useState<Record<string, { participant: Participant; index: number }>>(
		{},
	);
	const rows = listed.filter(({ id }) => !(id in pinned));
	for (const { participant, index } of Object.values(pinned).sort((a, b) => a.index - b.index)) {
		rows.splice(index, 0, participant);
	}

	function pin(participant: Participant): void {
		const { id } = participant;
		setPinned((earlier) => ({
			...earlier,
			[id]: { participant, index: earlier[id]?.index ?? rows.findIndex((row) => row.id === id) },
		}));
	}
	return { rows, pin };
}
