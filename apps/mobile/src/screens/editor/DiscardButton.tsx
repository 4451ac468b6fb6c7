import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { Sending } from './useSending';

interface Props {
	readonly sending: Sending;
	readonly onDiscard: () => void;
}

export function DiscardButton({ sending, onDiscard }: Props): ReactNode {
	const { t } = useTranslation();
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			<Button
				kind="plain"
				label={t('editor.discard')}
				disabled={sending.isPending}
				onPress={() => setAsking(true)}
			/>
			{isAsking && (
				<ConfirmSheet
					destructive
					title={t('editor.discardTitle')}
					confirmLabel={t('editor.discard')}
					dismissLabel={t('editor.keepEditing')}
					onConfirm={onDiscard}
					onDismiss={() => setAsking(false)}
				>
					<AppText>{t('editor.discardText')}</AppText>
					{sending.progress === 'unconfirmed' && (
						<Callout tone="warning" text={t('editor.discardUnconfirmed')} />
					)}
				</ConfirmSheet>
			)}
		</>
	);
}
