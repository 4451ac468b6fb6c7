import { wholePercent } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Fate } from '../../components/election/fate';
import { AppText, Caption } from '../../components/ui/AppText';
import { Bar, type BarMark } from '../../components/ui/Bar';
import { Pill, type PillLook } from '../../components/ui/Pill';
import type { Tone } from '../../theme/palette';
import { useLook } from '../../theme/useLook';

const FATES: Record<Fate, PillLook> = {
	winner: { tone: 'success', icon: 'trophy' },
	elected: { tone: 'success', icon: 'check' },
	tied: { tone: 'warning', icon: 'scale-balanced' },
	eliminated: { tone: 'muted', icon: 'xmark' },
	lastSoFar: { tone: 'muted', icon: 'arrow-down' },
};

export function FatePill({ fate }: { readonly fate: Fate | null }): ReactNode {
	const { t } = useTranslation();
	return fate && <Pill {...FATES[fate]} label={t(`results.${fate}`)} />;
}

interface Props {
	readonly label: string;
	readonly count: number;
	readonly outOf: number;
	readonly place?: number;
	readonly fate: Fate | null;
	readonly tone: Tone;
	readonly mark?: BarMark;
}

export function TallyRow({ label, count, outOf, place, fate, tone, mark }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View accessible role="listitem" style={tw`gap-1.5`}>
			<View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
				<View style={tw`max-w-full flex-row gap-1.5`}>
					{place !== undefined && (
						<AppText color="muted" style={tw`shrink-0`}>{`${place}.`}</AppText>
					)}
					<AppText bold style={tw`shrink`}>
						{label}
					</AppText>
				</View>
				<FatePill fate={fate} />
				<View style={tw`ml-auto flex-row items-baseline gap-2`}>
					<Caption>{t('results.votes', { count })}</Caption>
					<AppText bold>{t('results.percent', { percent: wholePercent(count, outOf) })}</AppText>
				</View>
			</View>
			{/* Unrounded, so that a count one short never reaches the mark. */}
			<Bar percent={outOf && (count * 100) / outOf} tone={tone} mark={mark} />
		</View>
	);
}
