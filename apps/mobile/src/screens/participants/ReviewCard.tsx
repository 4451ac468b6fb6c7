import {
	stateAfterReview,
	type Participant,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import type { ReactNode } from 'react';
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
	readonly pin: (participant: Participant) => void;
}

export function ReviewCard({ electionId, participant, canDecide, pin }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { id, displayName: name, maskedPhone, selfieUrl, state } = participant;
	const review = useReview(electionId, id);
	// A former member has no selfie left to be admitted on.
	const offered: ReviewDecision[] = selfieUrl ? ['reject', 'admit'] : ['reject'];
	const decisions = offered.filter(
		(decision) => canDecide && (stateAfterReview(state, decision) ?? state) !== state,
	);

	return (
		<Card style={tw`p-3`}>
			<View style={tw`flex-row gap-3`}>
				<SelfieImage url={selfieUrl} label={t('participants.selfieOf', { name })} size={100} />
				<View style={tw`flex-1`}>
					<AppText bold>{name}</AppText>
					<Caption>{maskedPhone}</Caption>
					<View style={tw`mt-2 min-h-12 justify-center`}>
						{decisions.length === 0 && (
							<Pill {...STATE_LOOKS[state]} label={t(`participants.tab.${state}`)} />
						)}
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
									onPress={() => {
										pin(participant);
										review.mutate(decision, { onSuccess: pin });
									}}
								/>
							))}
						</ButtonRow>
					</View>
				</View>
			</View>
			<FailureCallout error={review.error} />
		</Card>
	);
}
