import { wholePercent, type Election, type Result, type Turnout } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStanding } from '../../hooks/useStanding';
import { turnoutText } from '../../i18n/turnout-text';
import { useLook } from '../../theme/useLook';
import { AppText, Caption, Heading } from '../ui/AppText';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';
import { QuorumFact } from './QuorumFact';

interface Props {
	readonly election: Election;
	/** A count shown beside it. The two are fetched apart, and must give one number of ballots. */
	readonly result?: Result;
}

function asCounted(turnout: Turnout, { ballotCount, unreadable }: Result): Turnout {
	const voted = ballotCount + unreadable;
	const admitted = Math.max(turnout.admitted, voted);
	return { ...turnout, voted, admitted, percent: wholePercent(voted, admitted) };
}

export function TurnoutCard({ election, result }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const isOpen = useStanding(election).status === 'open' && !result?.final;
	const turnout = result ? asCounted(election.turnout, result) : election.turnout;
	const { admitted, percent } = turnout;
	const spread = tw`flex-row items-baseline justify-between gap-x-3`;
	return (
		<Card style={tw`gap-2`}>
			<View style={[spread, tw`flex-wrap`]}>
				<Heading size="body">{t('overview.turnout')}</Heading>
				<Caption>{t('overview.participants', { count: admitted })}</Caption>
			</View>
			<Bar percent={percent} />
			<View style={spread}>
				<AppText style={tw`flex-1`}>{turnoutText(turnout)}</AppText>
				<AppText bold>{t('results.percent', { percent })}</AppText>
			</View>
			{isOpen && <QuorumFact rules={election.rules} turnout={turnout} />}
		</Card>
	);
}
