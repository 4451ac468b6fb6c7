import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../components/layout/ActionBar';
import type { Roll } from '../../components/roll/WithRoll';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { GroupedCode } from '../../components/ui/GroupedCode';
import { QrCode } from '../../components/ui/QrCode';
import { useCopy } from '../../hooks/useCopy';
import { useShare } from '../../hooks/useShare';

export function ShareCard({
	roll,
	onShared,
}: {
	readonly roll: Roll;
	readonly onShared?: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const copy = useCopy();
	const { title, inviteCode: code, inviteLink: link } = roll;
	const message = code && link ? t('invitations.shareMessage', { link, code, title }) : '';
	const share = useShare(() => message, onShared);
	if (!code || !link) return null;

	const copyCode = (): void => {
		copy(code, t('invitations.copied'));
		onShared?.();
	};

	return (
		<Card>
			<QrCode link={link} size={200} />
			<View>
				<Caption centered>{t('overview.inviteCode')}</Caption>
				<GroupedCode code={code} />
				<Caption centered selectable>
					{link}
				</Caption>
			</View>
			<ButtonRow>
				<Button grow icon="copy" label={t('invitations.copy')} onPress={copyCode} />
				<Button grow icon="share-nodes" label={t('invitations.share')} {...share} />
			</ButtonRow>
		</Card>
	);
}
