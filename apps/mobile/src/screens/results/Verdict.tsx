import type { Result } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

// A tie in open voting can hold the whole group, whom the table lists.
const MAX_NAMES = 20;

interface Words {
	readonly tone: Tone;
	readonly icon: IconName;
	readonly heading: string;
	readonly note?: string;
}

/** The outcome in words, before any figure. */
export function Verdict({
	result,
	nameOf,
}: {
	readonly result: Result;
	readonly nameOf: (id: string) => string;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { clockWithSeconds } = useTimeFormat();
	const { final, ballotCount, winnerIds } = result;

	function words(): Words {
		if (!final) {
			const note = `${t('results.ballots', { count: ballotCount })} · ${t('results.updated', { time: clockWithSeconds(result.computedAt) })}`;
			return { tone: 'primary', icon: 'tower-broadcast', heading: t('results.soFar'), note };
		}
		if (ballotCount === 0) {
			return {
				tone: 'muted',
				icon: 'box-open',
				heading: t('results.noVotes'),
				note: t('results.nobodyVoted'),
			};
		}
		if (winnerIds.length === 0) {
			return {
				tone: 'muted',
				icon: 'circle-minus',
				heading: t('results.noWinner'),
				note: t('results.allAbstained'),
			};
		}
		if (winnerIds.length > 1) {
			return {
				tone: 'warning',
				icon: 'scale-balanced',
				heading: t('results.tie', { count: winnerIds.length }),
			};
		}
		const tieBreak = result.type === 'ranked' && result.tallies.rounds.at(-1)?.tieBreak;
		return tieBreak
			? {
					tone: 'success',
					icon: 'trophy',
					heading: t('results.winnerByTieBreak'),
					note: t(`results.tieBreak.${tieBreak}`),
				}
			: { tone: 'success', icon: 'trophy', heading: t('results.winner') };
	}

	const { tone, icon, heading, note } = words();
	const named = final && winnerIds.length <= MAX_NAMES ? winnerIds : [];
	return (
		<View
			role="status"
			aria-live={final ? 'polite' : 'off'}
			style={tw`gap-2 rounded-xl bg-${tone}Tint p-4`}
		>
			<View style={tw`flex-row items-center gap-2`}>
				<Icon name={icon} color={tone} />
				<Heading size="body" color={tone} style={tw`shrink`}>
					{heading}
				</Heading>
			</View>
			{named.map((id) => (
				<AppText key={id} size={named.length > 1 ? 'section' : 'title'} bold>
					{nameOf(id)}
				</AppText>
			))}
			{note !== undefined && <Caption color="ink">{note}</Caption>}
		</View>
	);
}
