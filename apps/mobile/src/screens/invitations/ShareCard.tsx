import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../../api/failure-text';
import { ButtonRow } from '../../components/layout/ActionBar';
import type { Roll } from '../../components/roll/WithRoll';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { GroupedCode } from '../../components/ui/GroupedCode';
import { useCopy } from '../../hooks/useCopy';
import { useFlash } from '../../hooks/useFlash';
import { useServices } from '../../session/services';

export function ShareCard({
	roll,
	onShared,
}: {
	readonly roll: Roll;
	readonly onShared?: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const copy = useCopy();
	const flash = useFlash();
	const { title, inviteCode: code, inviteLink: link } = roll;
	if (!code || !link) return null;

	const share = (): void =>
		void device.share(t('invitations.shareMessage', { link, code, title })).then(
			(shared) => shared && onShared?.(),
			(error: unknown) => flash(failureText(error)),
		);
	const copyCode = (): void => {
		copy(code, t('invitations.copied'));
		onShared?.();
	};

	return (
		<Card>
			<View>
				<Caption centered>{t('overview.inviteCode')}</Caption>
				<GroupedCode code={code} />
				<Caption centered selectable>
					{link}
				</Caption>
			</View>
			<ButtonRow>
				<Button grow icon="copy" label={t('invitations.copy')} onPress={copyCode} />
				<Button grow icon="share-nodes" label={t('invitations.share')} onPress={share} />
			</ButtonRow>
		</Card>
	);
}
