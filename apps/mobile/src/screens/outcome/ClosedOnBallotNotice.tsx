import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Election } from '@quorate/core';
import { Callout } from '../../components/Callout';

/** Tells a voter whose ballot was still open at the close whether their vote counted. */
export function ClosedOnBallotNotice({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	// Only a copy that the server itself calls closed can say that the vote never arrived.
	const notCounted = election.status === 'closed' ? 'outcome.yoursMissed' : 'outcome.yoursUnknown';
	return (
		<Callout
			tone="warning"
			icon="lock"
			title={t('outcome.closedOnYou')}
			text={t(election.me?.hasVoted ? 'outcome.yoursCounted' : notCounted)}
		/>
	);
}
