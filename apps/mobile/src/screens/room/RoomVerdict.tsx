import type { Election, Result } from '@quorate/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { verdictLook } from '../../components/election/VerdictCard';
import { Icon } from '../../components/ui/Icon';
import type { PillLook } from '../../components/ui/Pill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { verdictSentence, verdictWords, type VerdictWords } from '../../i18n/verdict-text';
import { useLook } from '../../theme/useLook';
import { RoomText } from './RoomText';
import { fitted, useScale } from './scale';

export function Banner({ tone, icon, ...words }: PillLook & VerdictWords): ReactNode {
	const { tw } = useLook();
	const { isWide, px } = useScale();
	const { headline, figures, note } = words;
	const disc = px(96, 56);
	useAnnouncement(verdictSentence(words));
	return (
		<View
			role="status"
			style={[
				tw.style(`items-center rounded-2xl bg-${tone}Tint`, isWide && 'flex-row'),
				{ gap: px(28, 8), paddingHorizontal: px(24, 20), paddingVertical: px(12, 20) },
			]}
		>
			<View
				style={[
					tw`items-center justify-center rounded-full bg-${tone}`,
					{ width: disc, height: disc },
				]}
			>
				<Icon name={icon} color="onPrimary" size={disc / 2} />
			</View>
			<View style={isWide ? tw`flex-1` : tw`self-stretch`}>
				<RoomText role="heading" bold size={fitted(headline, 14, [88, 44])}>
					{headline}
				</RoomText>
				{figures !== undefined && <RoomText size={[40, 22]}>{figures}</RoomText>}
				{note !== undefined && <RoomText size={[26, 16]}>{note}</RoomText>}
			</View>
		</View>
	);
}

/** Guests may be in the room, so it names no member. */
function wordsForRoom(election: Election, result: Result | null): VerdictWords {
	const outcome = result?.type === 'open' && result.verdict?.outcome;
	return outcome === 'won' || outcome === 'tie'
		? { headline: t(`room.nameless.${outcome}`), note: t('room.nameless.note') }
		: verdictWords(election, result);
}

interface Props {
	readonly election: Election;
	/** The final result, which a withdrawn vote may lack. */
	readonly result: Result | null;
}

export function RoomVerdict({ election, result }: Props): ReactNode {
	return <Banner {...verdictLook(result)} {...wordsForRoom(election, result)} />;
}
