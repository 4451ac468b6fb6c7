import { maxChoices, type BallotContent, type BallotEntry } from '@quorate/core';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../session/services';

/** The voter's marks on a ballot. They live in memory only. */
export interface Marks {
	/** In order of preference when ranked. */
	readonly picked: readonly BallotEntry[];
	readonly max: number;
	readonly wasTouched: boolean;
	/** The last tap went over the cap. */
	readonly wasRefused: boolean;
	readonly has: (id: string) => boolean;
	readonly toggle: (id: string, label: string) => void;
	readonly move: (from: number, to: number) => void;
}

interface State {
	readonly picked: BallotEntry[];
	readonly feedback: 'tick' | 'refusal' | null;
}

function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
	const moved = [...items];
	moved.splice(to, 0, ...moved.splice(from, 1));
	return moved;
}

export function useMarks(content: BallotContent): Marks {
	const { device } = useServices();
	const [state, setState] = useState<State>({ picked: [], feedback: null });
	const max = maxChoices(content);
	const isSingle = content.type === 'single';

	useEffect(() => {
		if (state.feedback) device.haptic(state.feedback);
	}, [device, state]);

	const toggle = useCallback(
		(id: string, label: string) =>
			setState(({ picked }) => {
				if (isSingle) return { picked: [{ id, label }], feedback: 'tick' };
				const others = picked.filter((entry) => entry.id !== id);
				if (others.length < picked.length) return { picked: others, feedback: 'tick' };
				if (picked.length >= max) return { picked, feedback: 'refusal' };
				return { picked: [...picked, { id, label }], feedback: 'tick' };
			}),
		[isSingle, max],
	);

	const move = useCallback(
		(from: number, to: number) =>
			setState(({ picked }) => ({ picked: moveItem(picked, from, to), feedback: 'tick' })),
		[],
	);

	const { picked, feedback } = state;
	return {
		picked,
		max,
		toggle,
		move,
		wasTouched: feedback !== null,
		wasRefused: feedback === 'refusal',
		has: (id) => picked.some((entry) => entry.id === id),
	};
}
