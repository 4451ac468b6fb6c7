import { formatPhone, type Invitation } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRetryInvitation } from '../../api/invitations';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Pill, type PillLook } from '../../components/ui/Pill';
import { useLook } from '../../theme/useLook';

const STATE_LOOKS: Record<Invitation['state'], PillLook> = {
	listed: { tone: 'muted', icon: 'list' },
	sent: { tone: 'primary', icon: 'paper-plane' },
	failed: { tone: 'error', icon: 'circle-exclamation' },
	accepted: { tone: 'success', icon: 'check' },
};

export const InvitationRow = memo(function InvitationRow({
	invitation,
}: {
	readonly invitation: Invitation;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const retry = useRetryInvitation(invitation);
	const { channel, state } = invitation;
	const phone = invitation.phone && formatPhone(invitation.phone);
	return (
		<Card style={tw`py-3`}>
			<View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
				<View style={tw`max-w-full gap-1`}>
					<AppText bold>
						{phone ?? t(channel === 'link' ? 'invitations.link' : 'invitations.formerMember')}
					</AppText>
					<Pill {...STATE_LOOKS[state]} label={t(`invitations.state.${state}`)} />
				</View>
				{state === 'failed' && phone !== null && (
					<Button
						label={t('common.retry')}
						fullLabel={t('invitations.retryTo', { phone })}
						busy={retry.isPending}
						onPress={retry.mutate}
					/>
				)}
			</View>
			{state === 'failed' && retry.isSuccess && (
				<Callout tone="error" text={t('refusal.sms_failed.message')} />
			)}
			<FailureCallout error={retry.error} />
		</Card>
	);
});
