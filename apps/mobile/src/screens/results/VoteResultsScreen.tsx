import { hasCount, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResult } from '../../api/elections/results';
import { ElectionFrame } from '../../components/election/ElectionFrame';
import { GroupLink } from '../../components/election/GroupLink';
import { RuleFact } from '../../components/election/RuleFact';
import { TurnoutCard } from '../../components/election/TurnoutCard';
import { VerdictCard } from '../../components/election/VerdictCard';
import { EmptyState } from '../../components/layout/EmptyState';
import { PendingContent } from '../../components/layout/PendingContent';
import { ScreenBody } from '../../components/layout/Screen';
import { Heading } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { useStanding } from '../../hooks/useStanding';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { ScreenProps } from '../../routes';
import { ClosedOnBallotNotice } from './ClosedOnBallotNotice';
import { Count } from './Count';
import { ResultsBar, ShareNamesButton } from './ReportActions';

function NoCount({
	election,
	status,
}: {
	readonly election: Election;
	readonly status: ElectionStatus;
}): ReactNode {
	const { t } = useTranslation();
	const { dayAndClock } = useTimeFormat();
	if (status === 'cancelled') {
		return (
			<EmptyState
				icon="ban"
				tone="muted"
				title={t('results.cancelledTitle')}
				text={t('overview.cancelledText')}
			/>
		);
	}
	if (election.withdrawal) {
		return (
			<>
				<VerdictCard election={election} result={null} />
				<Fact icon="eye-slash" text={t('results.neverCounted')} />
				<TurnoutCard election={election} />
			</>
		);
	}
	const text =
		election.resultVisibility === 'live'
			? t('results.hiddenUntilOpen', { time: dayAndClock(election.opensAt) })
			: t('results.hiddenUntilClose', { time: dayAndClock(election.closesAt) });
	return (
		<>
			<RuleFact election={election} eligible={election.turnout.eligible} />
			<TurnoutCard election={election} />
			<EmptyState icon="eye-slash" title={t('results.hiddenTitle')} text={text} />
		</>
	);
}

function Results({
	election,
	closedOnBallot,
}: {
	readonly election: Election;
	readonly closedOnBallot?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	const isCounted = hasCount(status, election);
	const query = useResult(election, isCounted);
	const result = query.data ?? null;
	const hasReport = election.status === 'closed' && (!isCounted || result?.final);

	function content(): ReactNode {
		if (!isCounted) return <NoCount election={election} status={status} />;
		if (result) return <Count election={election} result={result} />;
		if (query.data === undefined || query.error) {
			return <PendingContent query={query} shape="bars" />;
		}
		return (
			<EmptyState
				icon="calculator"
				title={t('results.countingTitle')}
				text={t('results.counting')}
			/>
		);
	}

	return (
		<>
			<ScreenBody>
				{closedOnBallot && <ClosedOnBallotNotice election={election} />}
				<Heading size="title">{election.title}</Heading>
				<GroupLink group={election.group} />
				{content()}
				{hasReport && election.canManage && <ShareNamesButton election={election} />}
			</ScreenBody>
			<ResultsBar election={election} result={result} hasReport={hasReport} />
		</>
	);
}

export function VoteResultsScreen({ route: { params } }: ScreenProps<'Results'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionFrame title={t('results.title')} electionId={params.electionId}>
			{(election) => <Results election={election} closedOnBallot={params.closedOnBallot} />}
		</ElectionFrame>
	);
}
