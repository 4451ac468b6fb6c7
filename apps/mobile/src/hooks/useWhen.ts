import { useEffect, useEffectEvent } from 'react';

/**
 * Acts when an outcome appears. Watching the server's state for it, and not the request, also
 * catches a change whose reply was lost or that another phone made.
 */
export function useWhen<Outcome>(
	outcome: Outcome | false | null,
	act: (outcome: Outcome) => void,
): void {
	const onOutcome = useEffectEvent(act);
	useEffect(() => {
		if (outcome) onOutcome(outcome);
	}, [outcome]);
}
