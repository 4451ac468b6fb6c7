import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReview, useSetOrganizer } from '../../api/rolls/participants';
import { ButtonRow } from '../../components/layout/ActionBar';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { IconButton } from '../../components/ui/IconButton';
import { useKeptHeight } from '../../hooks/useKeptHeight';
import { useLook } from '../../theme/useLook';
import { Identity } from './Identity';
import type { ParticipantProps } from './ReviewCard';

type Change = 'promote' | 'demote' | 'remove';

function ChangeSheet({
	roll,
	participant,
	change,
	onDismiss,
}: Omit<ParticipantProps, 'hasLeft'> & {
	readonly change: Change;
	readonly onDismiss: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const review = useReview(roll, participant);
	const setOrganizer = useSetOrganizer(roll, participant);
	const then = { onSuccess: onDismiss };
	return (
		<ConfirmSheet
			destructive={change !== 'promote'}
			title={t(`participants.${change}.title`, { name: participant.displayName })}
			confirmLabel={t(`participants.${change}.action`)}
			request={change === 'remove' ? review : setOrganizer}
			onDismiss={onDismiss}
			onConfirm={() =>
				change === 'remove'
					? review.mutate({ decision: 'reject' }, then)
					: setOrganizer.mutate(change === 'promote', then)
			}
		>
			<AppText>{t(`participants.${change}.text`)}</AppText>
			{change === 'remove' && <Callout text={t('participants.remove.openVotes')} />}
		</ConfirmSheet>
	);
}

/** Someone admitted. In a group they can be removed, or made an organizer. */
export function MemberRow({ roll, participant, hasLeft }: ParticipantProps): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { displayName: name, isOrganizer } = participant;
	const [isExpanded, setExpanded] = useState(false);
	const [asked, setAsked] = useState<Change | null>(null);
	const canChange = roll.kind === 'group' && roll.phase === 'underway' && !hasLeft;
	const changes: Change[] = canChange ? [isOrganizer ? 'demote' : 'promote', 'remove'] : [];
	const { style: keptHeight, onLayout } = useKeptHeight(!hasLeft);
	// It has come about, whatever became of the reply.
	if (asked && !changes.includes(asked)) setAsked(null);

	return (
		<Card style={[tw`justify-center gap-3 py-2`, keptHeight]} onLayout={onLayout}>
			<View style={tw.style('min-h-12 flex-row items-center', canChange && '-mr-3')}>
				<Identity participant={participant} selfieSize={56}>
					{hasLeft && <Fact icon="user-minus" text={t('participants.gone')} />}
					{!hasLeft && isOrganizer && (
						<Fact icon="gavel" color="primary" text={t('participants.organizer')} />
					)}
				</Identity>
				{canChange && (
					<IconButton
						icon={isExpanded ? 'chevron-up' : 'chevron-down'}
						label={t('participants.manage', { name })}
						expanded={isExpanded}
						onPress={() => setExpanded(!isExpanded)}
					/>
				)}
			</View>
			{isExpanded && canChange && (
				<View style={tw`pb-2`}>
					<ButtonRow>
						{changes.map((change) => (
							<Button
								key={change}
								grow
								tone={change === 'remove' ? 'error' : 'primary'}
								label={t(`participants.${change}.action`)}
								onPress={() => setAsked(change)}
							/>
						))}
					</ButtonRow>
				</View>
			)}
			{asked && (
				<ChangeSheet
					roll={roll}
					participant={participant}
					change={asked}
					onDismiss={() => setAsked(null)}
				/>
			)}
		</Card>
	);
}
