import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useElection } from '../../api/elections/elections';
import { PendingContent } from '../layout/PendingContent';
import { Screen, ScreenBody } from '../layout/Screen';

interface Props {
	readonly title: string;
	readonly electionId: string;
	readonly children: (election: Election) => ReactNode;
}

/** A screen about one election, which it loads and keeps fresh. */
export function ElectionFrame({ title, electionId, children }: Props): ReactNode {
	const query = useElection(electionId);
	return (
		<Screen title={title}>
			{query.data ? (
				children(query.data)
			) : (
				<ScreenBody>
					<PendingContent query={query} shape="page" />
				</ScreenBody>
			)}
		</Screen>
	);
}
