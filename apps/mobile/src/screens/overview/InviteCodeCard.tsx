import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { GroupedCode } from '../../components/GroupedCode';
import { Tappable } from '../../components/Tappable';
import { useStack } from '../../navigation/routes';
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
				onPress={() => navigation.navigate('RoomCode', { electionId })}
				style={tw`items-center rounded-lg`}
			>
				<Caption>{t('overview.inviteCode')}</Caption>
				<GroupedCode code={code} />
				<Fact icon="expand" color="primary" text={t('overview.showCodeHint')} />
			</Tappable>
			<Button
				icon="user-plus"
				label={t('invite.title')}
				onPress={() => navigation.navigate('Invite', { electionId })}
			/>
		</Card>
	);
}
