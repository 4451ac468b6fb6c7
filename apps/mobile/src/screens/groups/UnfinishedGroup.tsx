import { useEffect, type ReactNode } from 'react';
import { useGroupAfterTry } from '../../api/groups/new-group';
import { useStoredGroupForm } from './group-form';

/** Draws nothing. It finishes a group whose making was cut off, so that its creator has their vote. */
export function UnfinishedGroup(): ReactNode {
	const stored = useStoredGroupForm();
	const isMade = useGroupAfterTry(stored?.restored?.wasSent ? stored.restored : null);
	useEffect(() => {
		if (isMade) stored?.discard();
	}, [isMade, stored]);
	return null;
}
