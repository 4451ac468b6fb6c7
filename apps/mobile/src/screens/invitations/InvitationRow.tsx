import { formatPhone, type Invitation, type InvitationState } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../../api/failure-text';
import { useRemoveInvitation, useRetryInvitation } from '../../api/rolls/invitations';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import type { Roll } from '../../components/roll/WithRoll';
import { AppText, Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { useFlash } from '../../hooks/useFlash';
import { useKeptHeight } from '../../hooks/useKeptHeight';
import { failedWith } from '../../session/failure';
import { useLook } from '../../theme/useLook';

type Fate = 'removed' | 'moved';
type Status = InvitationState | Fate | 'sending' | 'unconfirmed';

const LOOKS: Record<Status, PillLook> = {
	listed: { tone: 'muted', icon: 'list-ul' },
	sending: { tone: 'muted', icon: 'hourglass-half' },
	sent: { tone: 'primary', icon: 'paper-plane' },
	unconfirmed: { tone: 'warning', icon: 'circle-question' },
	failed: { tone: 'error', icon: 'circle-exclamation' },
	accepted: { tone: 'success', icon: 'check' },
	removed: { tone: 'muted', icon: 'trash-can' },
	moved: { tone: 'muted', icon: 'arrow-right' },
};

function statusOf({ state, sending, unconfirmed }: Invitation): Status {
	if (state !== 'sent') return state;
	if (sending) return 'sending';
	return unconfirmed ? 'unconfirmed' : 'sent';
}

interface Props {
	readonly roll: Roll;
	readonly invitation: Invitation;
	/** Set once the server lists it here no longer. */
	readonly fate: Fate | null;
}

export function InvitationRow({ roll, invitation, fate }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const flash = useFlash();
	const retry = useRetryInvitation(roll);
	const remove = useRemoveInvitation(roll, invitation.id);
	const [isAsking, setAsking] = useState(false);

	const status = remove.isSuccess ? 'removed' : (fate ?? statusOf(invitation));
	const phone = invitation.phone && formatPhone(invitation.phone);
	const name =
		invitation.name ??
		phone ??
		t(invitation.channel === 'link' ? 'invitations.link' : 'invitations.formerMember');
	const canRemove =
		phone !== null &&
		roll.phase !== 'over' &&
		!fate &&
		status !== 'accepted' &&
		status !== 'removed';
	const canRetry = canRemove && (status === 'failed' || status === 'unconfirmed');
	const { style: keptHeight, onLayout } = useKeptHeight(canRetry);

	function tellIfFailed({ state }: Invitation): void {
		if (state === 'failed') flash(t('refusal.sms_failed.message'));
	}

	return (
		<Card style={[tw`justify-center py-2 pr-1`, keptHeight]} onLayout={onLayout}>
			<View style={tw`min-h-12 flex-row items-center`}>
				<View
					style={tw.style('flex-1 flex-row flex-wrap items-center gap-x-2', !canRemove && 'pr-3')}
				>
					<View style={tw`min-w-36 flex-1`}>
						<AppText bold color={status === 'removed' ? 'muted' : 'ink'}>
							{name}
						</AppText>
						<View style={tw`flex-row flex-wrap items-center gap-x-2`}>
							{invitation.name !== null && <Caption>{phone}</Caption>}
							<Pill {...LOOKS[status]} label={t(`invitations.state.${status}`)} />
						</View>
					</View>
					{canRetry && (
						<Button
							kind="plain"
							label={t('common.retry')}
							fullLabel={t('invitations.retryTo', { name })}
							busy={retry.isPending}
							onPress={() => retry.mutate(invitation, { onSuccess: tellIfFailed })}
						/>
					)}
				</View>
				{canRemove && (
					<IconButton
						icon="trash-can"
						label={t('common.remove', { name })}
						onPress={() => setAsking(true)}
					/>
				)}
			</View>
			{canRetry && retry.error && retry.variables.sentAt === invitation.sentAt && (
				<View style={tw`pb-2 pr-3`}>
					<FailureCallout error={retry.error} />
				</View>
			)}
			{isAsking && canRemove && (
				<ConfirmSheet
					destructive
					title={t('invitations.removeTitle', { name })}
					confirmLabel={t('invitations.remove')}
					request={remove}
					onConfirm={() =>
						remove.mutate(undefined, {
							onError: (error) => failedWith(error, 'already_joined') && flash(failureText(error)),
						})
					}
					onDismiss={() => {
						setAsking(false);
						remove.reset();
					}}
				>
					<AppText>
						{t(
							roll.listedOnly || roll.requireReview
								? 'invitations.removeGuarded'
								: 'invitations.removeOpen',
						)}
					</AppText>
				</ConfirmSheet>
			)}
		</Card>
	);
}
