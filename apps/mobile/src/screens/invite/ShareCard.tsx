import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../components/ActionBar';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupedCode } from '../../components/GroupedCode';
import { useCopy } from '../../hooks/useCopy';
import { failureText } from '../../i18n/failure-text';
import { useFlash } from '../../providers/FlashProvider';
import { useServices } from '../../providers/services';

export function ShareCard({
	election,
	onShared,
}: {
	readonly election: Election;
	readonly onShared?: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const { device } = useServices();
	const copy = useCopy();
	const flash = useFlash();
	const { title, inviteCode: code, inviteLink: link } = election;
	if (!code || !link) return null;

	const share = (): void =>
		void device.share(t('invite.shareMessage', { link, code, title })).then(
			(shared) => shared && onShared?.(),
			(error: unknown) => flash(failureText(error)),
		);
	const copyCode = (): void => {
		copy(code, t('invite.copied'));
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
				<Button grow icon="copy" label={t('invite.copy')} onPress={copyCode} />
				<Button grow icon="share-nodes" label={t('invite.share')} onPress={share} />
			</ButtonRow>
		</Card>
	);
}
