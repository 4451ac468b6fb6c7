import type { Election, Result, VerdictOutcome } from '@quorate/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { verdictSentence, verdictWords } from '../../i18n/verdict-text';
import { useLook } from '../../theme/useLook';
import { AppText, Heading } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { PillLook } from '../ui/Pill';
import { WITHDRAWN_LOOK } from './ElectionLabels';

// A longer headline, in title type, would push the count off a small screen.
const MAX_TITLE_LENGTH = 32;

const LOOKS: Record<VerdictOutcome, PillLook> = {
	carried: { tone: 'success', icon: 'check' },
	won: { tone: 'success', icon: 'trophy' },
	not_carried: { tone: 'error', icon: 'xmark' },
	tie: { tone: 'warning', icon: 'scale-balanced' },
	no_majority: { tone: 'warning', icon: 'chart-pie' },
	no_quorum: { tone: 'warning', icon: 'users-slash' },
	no_votes: { tone: 'muted', icon: 'box-open' },
};

export const verdictLook = (result: Result | null): PillLook =>
	result?.verdict ? LOOKS[result.verdict.outcome] : WITHDRAWN_LOOK;

interface Props {
	readonly election: Election;
	/** The final result, which a withdrawn vote may lack. */
	readonly result: Result | null;
}

/** What a closed vote decided, in the words that the chair reads out. */
export function VerdictCard({ election, result }: Props): ReactNode {
	const { tw } = useLook();
	const words = verdictWords(election, result);
	const { headline, figures, note } = words;
	const { tone, icon } = verdictLook(result);
	useAnnouncement(verdictSentence(words));
	return (
		<View role="status" style={tw`gap-1.5 rounded-xl bg-${tone}Tint px-4 py-5`}>
			<View style={tw`flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2`}>
				<View style={tw`h-9 w-9 items-center justify-center rounded-full bg-${tone}`}>
					<Icon name={icon} color="onPrimary" />
				</View>
				<Heading centered size={headline.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>
					{headline}
				</Heading>
			</View>
			{figures !== undefined && (
				<AppText centered size="section">
					{figures}
				</AppText>
			)}
			{note !== undefined && <AppText centered>{note}</AppText>}
		</View>
	);
}
