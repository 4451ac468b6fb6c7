import { ballotsNeeded, HOUR, SECOND, toMillis, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '../../components/ui/Bar';
import { useServerTime } from '../../hooks/useServerTime';
import { durationText } from '../../i18n/duration-text';
import { quorumText, turnoutText } from '../../i18n/turnout-text';
import { useLook } from '../../theme/useLook';
import { RoomText } from './RoomText';
import { fitted, useScale } from './scale';

function clockText(ms: number): string {
	if (ms >= HOUR) return durationText(ms).replace(/(\d) /g, '$1\u00a0');
	const seconds = Math.floor(ms / SECOND);
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface Props {
	readonly election: Election;
}

export function Countdown({ election, isOpen }: Props & { readonly isOpen: boolean }): ReactNode {
	const { t } = useTranslation();
	const { isWide, px } = useScale();
	const until = toMillis(isOpen ? election.closesAt : election.opensAt);
	const text = useServerTime((now) => clockText(Math.max(0, until - now)));
	return (
		<View role="timer" style={isWide && isOpen && { maxWidth: px(250, 0) }}>
			<RoomText bold color="primary" size={fitted(text, 5, [80, 40])}>
				{text}
			</RoomText>
			<RoomText color="muted" size={[22, 15]}>
				{t(isOpen ? 'room.left' : 'room.untilOpen')}
			</RoomText>
		</View>
	);
}

/** An open vote's countdown, turnout and quorum. */
export function Figures({ election }: Props): ReactNode {
	const { tw } = useLook();
	const { isWide, px } = useScale();
	const { turnout, rules } = election;
	const needed = ballotsNeeded(rules.quorum, turnout.eligible) ?? 0;
	const voted = turnoutText(turnout);
	return (
		<View style={[isWide && tw`flex-row items-center`, { gap: px(44, 8) }]}>
			<Countdown isOpen election={election} />
			<View style={[isWide && tw`flex-1`, { gap: px(8, 6) }]}>
				<RoomText bold size={fitted(voted, 20, [40, 22])}>
					{voted}
				</RoomText>
				<Bar percent={turnout.percent} height={px(16, 10)} />
				{needed > 0 && (
					<RoomText bold color={turnout.voted < needed ? 'warning' : 'primary'} size={[24, 16]}>
						{quorumText(needed, turnout)}
					</RoomText>
				)}
			</View>
		</View>
	);
}
