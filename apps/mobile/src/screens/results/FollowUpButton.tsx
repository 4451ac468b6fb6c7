import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useFollowUp } from '../../components/election/useFollowUp';
import { Button } from '../../components/ui/Button';

/** What a chair does after reading out the verdict. */
export function FollowUpButton({ election }: { readonly election: Election }): ReactNode {
	const { next, redo, runoff, sheet } = useFollowUp(election);
	return (
		<>
			<Button {...(election.withdrawal ? redo : runoff || next)} />
			{sheet}
		</>
	);
}
