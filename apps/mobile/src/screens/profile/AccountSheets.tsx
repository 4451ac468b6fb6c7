import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useMe, useRename, useSignOut } from '../../api/account';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { NameField, useNameForm } from '../../components/ui/NameField';
import { useFlash } from '../../hooks/useFlash';

interface Props {
	readonly onDismiss: () => void;
}

export function RenameSheet({ onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const flash = useFlash();
	const request = useRename();
	const form = useNameForm(useMe().displayName, (displayName) =>
		request.mutate(displayName, { onSuccess }),
	);

	function onSuccess(): void {
		flash(t('profile.nameSaved'));
		onDismiss();
	}

	return (
		<ConfirmSheet
			title={t('profile.editName')}
			confirmLabel={t('common.save')}
			request={request}
			onConfirm={form.handleSubmit}
			onDismiss={onDismiss}
		>
			<NameField form={form} />
		</ConfirmSheet>
	);
}

export function SignOutSheet({ onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const request = useSignOut();
	return (
		<ConfirmSheet
			title={t('profile.signOutTitle')}
			confirmLabel={t('profile.signOut')}
			request={request}
			onConfirm={request.mutate}
			onDismiss={onDismiss}
		>
			<AppText>{t('profile.signOutText')}</AppText>
		</ConfirmSheet>
	);
}

export function DeleteAccountSheet({ onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const request = useDeleteAccount();
	return (
		<ConfirmSheet
			destructive
			title={t('profile.deleteTitle')}
			confirmLabel={t('profile.deleteConfirm')}
			request={request}
			onConfirm={request.mutate}
			onDismiss={onDismiss}
		>
			<Fact large icon="eraser" text={t('profile.deleteErases')} />
			<Fact large icon="check-to-slot" text={t('profile.deleteKeepsVotes')} />
			<Fact large icon="gavel" text={t('profile.deleteEndsElections')} />
		</ConfirmSheet>
	);
}
