import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { GroupedCode } from '../../components/ui/GroupedCode';
import { Tappable } from '../../components/ui/Tappable';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';

export function InviteCodeCard({
	electionId,
	code,
}: {
	readonly electionId: string;
	readonly code: string;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	return (
		<Card>
			<Tappable
				onPress={() => navigation.navigate('Room', { electionId })}
				style={tw`items-center rounded-lg`}
			>
				<Caption>{t('overview.inviteCode')}</Caption>
				<GroupedCode code={code} />
				<Fact icon="expand" color="primary" text={t('overview.showCodeHint')} />
			</Tappable>
			<Button
				icon="user-plus"
				label={t('invitations.title')}
				onPress={() => navigation.navigate('Invitations', { electionId })}
			/>
		</Card>
	);
}
