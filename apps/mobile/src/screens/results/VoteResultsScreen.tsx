import { showsResults, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResult } from '../../api/results';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { TurnoutCard } from '../../components/election/TurnoutCard';
import { EmptyState } from '../../components/layout/EmptyState';
import { PendingContent } from '../../components/layout/PendingContent';
import { ScreenBody } from '../../components/layout/Screen';
import { Heading } from '../../components/ui/AppText';
import { useStanding } from '../../hooks/useStanding';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { ScreenProps } from '../../routes';
import { ClosedOnBallotNotice } from './ClosedOnBallotNotice';
import { OptionTally } from './OptionTally';
import { RoundTallies } from './RoundTallies';
import { TrustTable } from './TrustTable';
import { Verdict } from './Verdict';

interface Props {
	readonly election: Election;
	readonly status: ElectionStatus;
}

function Hidden({ election, status }: Props): ReactNode {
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
	const text =
		election.resultVisibility === 'live'
			? t('results.hiddenUntilOpen', { time: dayAndClock(election.opensAt) })
			: t('results.hiddenUntilClose', { time: dayAndClock(election.closesAt) });
	return (
		<>
			<TurnoutCard turnout={election.turnout} />
			<EmptyState icon="eye-slash" title={t('results.hiddenTitle')} text={text} />
		</>
	);
}

function Shown({ election, status }: Props): ReactNode {
	const { t } = useTranslation();
	const query = useResult(election.id, status === 'closed');
	const result = query.data;
	if (result === undefined) return <PendingContent query={query} shape="bars" />;
	if (result === null) {
		return (
			<EmptyState
				icon="calculator"
				title={t('results.countingTitle')}
				text={t('results.counting')}
			/>
		);
	}

	const names = new Map(
		result.type === 'open'
			? result.tallies.scores.map(({ userId, displayName }) => [userId, displayName])
			: election.options.map(({ id, label }) => [id, label]),
	);
	const nameOf = (id: string): string => names.get(id) ?? '';
	return (
		<>
			<Verdict result={result} nameOf={nameOf} />
			<TurnoutCard turnout={election.turnout} />
			{result.type === 'ranked' && <RoundTallies result={result} nameOf={nameOf} />}
			{result.type === 'open' && <TrustTable result={result} />}
			{(result.type === 'single' || result.type === 'multiple') && (
				<OptionTally options={election.options} result={result} />
			)}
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
	const { status } = useStanding(election);
	const Content = showsResults(status, election.resultVisibility) ? Shown : Hidden;
	return (
		<ScreenBody>
			{closedOnBallot && <ClosedOnBallotNotice election={election} />}
			<Heading size="title">{election.title}</Heading>
			<Content election={election} status={status} />
		</ScreenBody>
	);
}

export function VoteResultsScreen({ route: { params } }: ScreenProps<'Results'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionScreen title={t('results.title')} electionId={params.electionId}>
			{(election) => <Results election={election} closedOnBallot={params.closedOnBallot} />}
		</ElectionScreen>
	);
}
