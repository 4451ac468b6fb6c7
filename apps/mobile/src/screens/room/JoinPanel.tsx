import type { Group } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MONOSPACE } from '../../components/ui/AppText';
import { groupedCode, spelledOut } from '../../components/ui/GroupedCode';
import { QrCode } from '../../components/ui/QrCode';
import { useLook } from '../../theme/useLook';
import { RoomText } from './RoomText';
import { useScale } from './scale';

/** How to get into an election or a group, and how many have. */
export type Door = Pick<Group, 'inviteCode' | 'inviteLink' | 'admitted' | 'awaitingReview'>;

interface Props {
	readonly door: Door;
	/** Before voting opens, joining is all that there is to do. */
	readonly large: boolean;
}

export function JoinPanel({ door, large }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { isWide, px } = useScale();
	const { inviteCode, inviteLink, admitted, awaitingReview } = door;
	if (!inviteCode || !inviteLink) return null;
	const side = large ? px(360, 290) : px(300, 220);
	return (
		<View
			style={[
				tw`items-center justify-center rounded-2xl border border-line bg-card`,
				{ padding: px(20, 12), gap: px(4, 4) },
				isWide && { width: side + px(large ? 130 : 44, 0) },
			]}
		>
			<RoomText centered bold size={[28, 18]}>
				{t('room.scan')}
			</RoomText>
			<QrCode link={inviteLink} size={side} />
			<RoomText centered color="muted" size={[20, 15]}>
				{t('room.orType', { host: inviteLink.split('/')[2] ?? '' })}
			</RoomText>
			<RoomText
				testID="room-code"
				role="img"
				aria-label={spelledOut(inviteCode)}
				allowFontScaling={false}
				bold
				size={large ? [76, 56] : [52, 52]}
				style={MONOSPACE}
			>
				{groupedCode(inviteCode)}
			</RoomText>
			<View style={[tw`flex-row flex-wrap justify-center`, { columnGap: px(20, 16) }]}>
				<RoomText bold color="primary" size={[26, 18]}>
					{t('room.joined', { count: admitted })}
				</RoomText>
				{awaitingReview !== null && awaitingReview > 0 && (
					<RoomText bold color="warning" size={[26, 18]}>
						{t('room.waiting', { count: awaitingReview })}
					</RoomText>
				)}
			</View>
		</View>
	);
}
