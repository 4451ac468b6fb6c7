import type { Election, Result } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleFact } from '../../components/election/RuleFact';
import { TurnoutCard } from '../../components/election/TurnoutCard';
import { VerdictCard } from '../../components/election/VerdictCard';
import { Callout } from '../../components/ui/Callout';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { FollowUpButton } from './FollowUpButton';
import { OptionTally } from './OptionTally';
import { RoundTallies } from './RoundTallies';
import { TrustTable } from './TrustTable';

interface Props {
	readonly election: Election;
	readonly result: Result;
}

function InterimNotice({ election, result: { computedAt } }: Props): ReactNode {
	const { t } = useTranslation();
	const { clockWithSeconds, dayAndClock, isToday } = useTimeFormat();
	if (election.status === 'closed') {
		return (
			<Callout
				tone="warning"
				icon="clock-rotate-left"
				title={t('results.outdatedTitle')}
				text={t('results.outdated', { time: dayAndClock(computedAt) })}
			/>
		);
	}
	const time = (isToday(computedAt) ? clockWithSeconds : dayAndClock)(computedAt);
	return (
		<Callout
			icon="tower-broadcast"
			title={t('results.soFar')}
			text={t('results.updated', { time })}
		/>
	);
}

/** A live or final result: what it means, then its figures. */
export function Count({ election, result }: Props): ReactNode {
	const { t } = useTranslation();
	const { final, unreadable, verdict } = result;
	return (
		<>
			{(final || election.withdrawal) && <VerdictCard election={election} result={result} />}
			{final && election.canManage && <FollowUpButton election={election} />}
			{!final && <InterimNotice election={election} result={result} />}
			{unreadable > 0 && (
				<Callout tone="warning" text={t('results.unreadable', { count: unreadable })} />
			)}
			<RuleFact election={election} eligible={(verdict ?? election.turnout).eligible} />
			{result.type === 'ranked' && <RoundTallies election={election} result={result} />}
			{result.type === 'open' && <TrustTable election={election} result={result} />}
			{(result.type === 'single' || result.type === 'multiple') && (
				<OptionTally election={election} result={result} />
			)}
			<TurnoutCard election={election} result={result} />
		</>
	);
}
