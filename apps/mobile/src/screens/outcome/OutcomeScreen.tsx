import { showsResults, type Election, type ElectionStatus } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResult } from '../../api/results';
import { Heading } from '../../components/AppText';
import { ElectionScreen } from '../../components/ElectionScreen';
import { EmptyState } from '../../components/EmptyState';
import { PendingContent } from '../../components/PendingContent';
import { ScreenBody } from '../../components/Screen';
import { TurnoutCard } from '../../components/TurnoutCard';
import { useStanding } from '../../hooks/useStanding';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { ScreenProps } from '../../navigation/routes';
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
				title={t('outcome.cancelledTitle')}
				text={t('overview.cancelledText')}
			/>
		);
	}
	const text =
		election.resultVisibility === 'live'
			? t('outcome.hiddenUntilOpen', { time: dayAndClock(election.opensAt) })
			: t('outcome.hiddenUntilClose', { time: dayAndClock(election.closesAt) });
	return (
		<>
			<TurnoutCard turnout={election.turnout} />
			<EmptyState icon="eye-slash" title={t('outcome.hiddenTitle')} text={text} />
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
				title={t('outcome.countingTitle')}
				text={t('outcome.counting')}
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

function Outcome({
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

export function OutcomeScreen({ route: { params } }: ScreenProps<'Outcome'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionScreen title={t('outcome.title')} electionId={params.electionId}>
			{(election) => <Outcome election={election} closedOnBallot={params.closedOnBallot} />}
		</ElectionScreen>
	);
}
