import type { PendingInvitation } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../../api/failure-text';
import { useDismissInvitation } from '../../api/rolls/pending-invitations';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Pill } from '../../components/ui/Pill';
import { Tappable } from '../../components/ui/Tappable';
import { useFlash } from '../../hooks/useFlash';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';

interface Props {
	readonly invitation: PendingInvitation;
	readonly isPending: boolean;
}

export function InvitationTile({ invitation, isPending }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const flash = useFlash();
	const dismissal = useDismissInvitation(invitation);
	const { title, groupId, inviteCode } = invitation;
	const view = (): void => navigation.navigate('Join', { code: inviteCode });
	const labels = (action: string): { label: string; fullLabel: string } => ({
		label: action,
		fullLabel: t('summary.actionOn', { action, title }),
	});
	return (
		<Card style={tw`gap-0 p-0`}>
			<Tappable onPress={view} style={tw`gap-2 rounded-xl p-4`}>
				<Pill
					tone="primary"
					icon="envelope"
					label={t(groupId ? 'home.invitation.toGroup' : 'home.invitation.toVote')}
				/>
				<AppText size="section" bold>
					{title}
				</AppText>
			</Tappable>
			<View
				style={tw`min-h-12 flex-row flex-wrap content-center items-center justify-between border-t border-line px-1`}
			>
				{isPending ? (
					<>
						<Button
							kind="plain"
							{...labels(t('home.invitation.dismiss'))}
							busy={dismissal.isPending}
							onPress={() =>
								dismissal.mutate(undefined, { onError: (error) => flash(failureText(error)) })
							}
						/>
						<Button kind="plain" {...labels(t('home.invitation.view'))} onPress={view} />
					</>
				) : (
					<View style={tw`max-w-full px-3 py-3.5`}>
						<Fact
							icon="circle-minus"
							text={t(dismissal.isSuccess ? 'home.invitation.dismissed' : 'home.invitation.over')}
						/>
					</View>
				)}
			</View>
		</Card>
	);
}
