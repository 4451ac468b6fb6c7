import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/ui/AppText';
import { Bar } from '../../components/ui/Bar';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { useLook } from '../../theme/useLook';

export type Fate = 'winner' | 'tied' | 'eliminated' | 'lastSoFar';

const FATES: Record<Fate, PillLook> = {
	winner: { tone: 'success', icon: 'trophy' },
	tied: { tone: 'warning', icon: 'scale-balanced' },
	eliminated: { tone: 'muted', icon: 'xmark' },
	lastSoFar: { tone: 'muted', icon: 'arrow-down' },
};

export function FatePill({ fate }: { readonly fate: Fate }): ReactNode {
	const { t } = useTranslation();
	return <Pill {...FATES[fate]} label={t(`results.${fate}`)} />;
}

interface Props {
	readonly label: string;
	readonly count: number;
	readonly percent: number;
	readonly place?: number;
	readonly fate: Fate | null;
}

export function TallyRow({ label, count, percent, place, fate }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View accessible role="listitem" style={tw`gap-1.5`}>
			<View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
				<View style={tw`max-w-full flex-row gap-1.5`}>
					{place !== undefined && <AppText color="muted">{place}.</AppText>}
					<AppText bold style={tw`shrink`}>
						{label}
					</AppText>
				</View>
				{fate && <FatePill fate={fate} />}
				<View style={tw`ml-auto flex-row items-baseline gap-2`}>
					<Caption>{t('results.votes', { count })}</Caption>
					<AppText bold>{t('results.percent', { percent })}</AppText>
				</View>
			</View>
			<Bar percent={percent} tone={fate && fate !== 'tied' ? FATES[fate].tone : 'primary'} />
		</View>
	);
}
