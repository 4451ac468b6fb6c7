import {
	FORMER_MEMBER,
	type Participant,
	type ParticipantState,
	type ReviewDecision,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReview } from '../../api/rolls/participants';
import { ButtonRow } from '../../components/layout/ActionBar';
import type { Roll } from '../../components/roll/WithRoll';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { useKeptHeight } from '../../hooks/useKeptHeight';
import { useLook } from '../../theme/useLook';
import { Identity } from './Identity';
import type { MatchQuestion } from './ListedPersonSheet';

const STATE_LOOKS: Record<ParticipantState, PillLook> = {
	awaiting_review: { tone: 'warning', icon: 'hourglass-half' },
	admitted: { tone: 'success', icon: 'check' },
	rejected: { tone: 'error', icon: 'ban' },
};

export interface ParticipantProps {
	readonly roll: Roll;
	readonly participant: Participant;
	/** Changed since the list was loaded, on this phone or another. */
	readonly hasLeft: boolean;
}

interface Props extends ParticipantProps {
	readonly askWho: (question: MatchQuestion) => void;
}

/** Someone who is waiting or was rejected. */
export function ReviewCard({ roll, participant, hasLeft, askWho }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { displayName: name, selfieUrl } = participant;
	const review = useReview(roll, participant);
	// As at first sight, so that the card keeps its height when the last listed person joins.
	const [othersAreAwaited] = useState(roll.notJoined > 0);
	const { state, isListed, listedName } = review.data ?? participant;
	const isOpen = roll.phase === 'underway' && !review.data && (!hasLeft || review.isPending);
	const { style: keptHeight, onLayout } = useKeptHeight(isOpen);

	// No selfie alone says nothing: it also stays hidden for those who joined before review was on.
	const isFormerMember = selfieUrl === null && name === FORMER_MEMBER;
	const canAdmit = isOpen && !isFormerMember;
	const canReject = isOpen && state === 'awaiting_review';
	const outcome =
		hasLeft && !review.data
			? ({ tone: 'muted', icon: 'check', label: t('participants.decided') } as const)
			: { ...STATE_LOOKS[state], label: t(`participants.tab.${state}`) };

	function button(decision: ReviewDecision): ReactNode {
		const label = t(`participants.${decision}`);
		return (
			<Button
				grow
				tone={decision === 'reject' ? 'error' : 'primary'}
				label={label}
				fullLabel={t('participants.decisionOn', { decision: label, name })}
				disabled={review.isPending}
				onPress={() => review.mutate({ decision })}
			/>
		);
	}

	return (
		<Card style={[tw`gap-1 p-3`, keptHeight]} onLayout={onLayout}>
			<Identity participant={{ ...participant, isListed, listedName }} selfieSize={100}>
				{!isListed && (roll.listedOnly || othersAreAwaited) && (
					<Fact icon="circle-question" color="warning" text={t('participants.notListed')} />
				)}
				<View style={tw`mt-2 min-h-12 justify-center`}>
					{!canAdmit && !canReject && <Pill {...outcome} />}
					<ButtonRow>
						{canReject && button('reject')}
						{canAdmit && button('admit')}
					</ButtonRow>
				</View>
			</Identity>
			{canAdmit && !isListed && othersAreAwaited && (
				<Button
					kind="plain"
					label={t('participants.match')}
					fullLabel={t('participants.matchOf', { name })}
					disabled={review.isPending}
					onPress={() =>
						askWho({
							name,
							onAdmit: (invitationId) => review.mutate({ decision: 'admit', invitationId }),
						})
					}
				/>
			)}
			<FailureCallout error={isOpen && review.error} />
		</Card>
	);
}
