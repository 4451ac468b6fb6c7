import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/ui/Callout';

/** Tells a voter whose ballot was still open at the close whether their vote counted. */
export function ClosedOnBallotNotice({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	// Only a copy that the server itself calls closed can say that the vote never arrived.
	const notCounted = election.status === 'closed' ? 'results.yoursMissed' : 'results.yoursUnknown';
	return (
		<Callout
			tone="warning"
			icon="lock"
			title={t('results.closedOnYou')}
			text={t(election.me?.hasVoted ? 'results.yoursCounted' : notCounted)}
		/>
	);
}
