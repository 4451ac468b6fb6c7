import {
	stateAfterReview,
	type Participant,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReview } from '../../api/participants';
import { ButtonRow } from '../../components/layout/ActionBar';
import { AppText, Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { SelfieImage } from '../../components/ui/SelfieImage';
import { useLook } from '../../theme/useLook';

const STATE_LOOKS: Record<ParticipantState, PillLook> = {
	awaiting_review: { tone: 'warning', icon: 'hourglass-half' },
	admitted: { tone: 'success', icon: 'check' },
	rejected: { tone: 'error', icon: 'ban' },
};

interface Props {
	readonly electionId: string;
	readonly participant: Participant;
	readonly canDecide: boolean;
	/** Decided since the list was loaded, on this phone or another. */
	readonly hasLeft: boolean;
}

export function ReviewCard({ electionId, participant, canDecide, hasLeft }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { id, displayName: name, maskedPhone, selfieUrl } = participant;
	const review = useReview(electionId, id);
	const { state } = review.data ?? participant;
	const isOpen = canDecide && !hasLeft && !review.data;
	// A card that shrank would pull the next one's buttons under the finger.
	const [minHeight, setMinHeight] = useState(0);
	// A former member has no selfie left to be admitted on.
	const offered: ReviewDecision[] = selfieUrl ? ['reject', 'admit'] : ['reject'];
	const decisions = offered.filter(
		(decision) => isOpen && (stateAfterReview(state, decision) ?? state) !== state,
	);
	const outcome =
		hasLeft && !review.data
			? ({ tone: 'muted', icon: 'check', label: t('participants.decided') } as const)
			: { ...STATE_LOOKS[state], label: t(`participants.tab.${state}`) };

	return (
		<Card style={tw`p-3`}>
			<View
				style={[tw`flex-row gap-3`, !isOpen && { minHeight }]}
				onLayout={({ nativeEvent }) => isOpen && setMinHeight(nativeEvent.layout.height)}
			>
				<SelfieImage url={selfieUrl} label={t('participants.selfieOf', { name })} size={100} />
				<View style={tw`flex-1`}>
					<AppText bold>{name}</AppText>
					<Caption>{maskedPhone}</Caption>
					<View style={tw`mt-2 min-h-12 justify-center`}>
						{decisions.length === 0 && <Pill {...outcome} />}
						<ButtonRow>
							{decisions.map((decision) => (
								<Button
									key={decision}
									grow
									tone={decision === 'reject' ? 'error' : 'primary'}
									label={t(`participants.${decision}`)}
									fullLabel={t('participants.decisionOn', {
										decision: t(`participants.${decision}`),
										name,
									})}
									disabled={review.isPending}
									onPress={() => review.mutate(decision)}
								/>
							))}
						</ButtonRow>
					</View>
				</View>
			</View>
			<FailureCallout error={isOpen && review.error} />
		</Card>
	);
}
