import { GroupChangeSchema, type Group } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useEditGroup, useGroupAction } from '../../api/groups/group-settings';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { groupedCode } from '../../components/ui/GroupedCode';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useFlash } from '../../hooks/useFlash';
import { useWhen } from '../../hooks/useWhen';
import { GroupNameField } from './GroupFields';

export interface GroupSheetProps {
	readonly group: Group;
	readonly onDismiss: () => void;
}

function useEndOnceDone(isDone: boolean, message: string, onDismiss: () => void): void {
	const flash = useFlash();
	useWhen(isDone, () => {
		flash(message);
		onDismiss();
	});
}

export function RenameGroupSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const request = useEditGroup(group.id);
	const form = useCheckedForm(GroupChangeSchema, { name: group.name }, (values) =>
		request.mutate(v.parse(GroupChangeSchema, values)),
	);
	useEndOnceDone(request.variables?.name === group.name, t('groupSettings.rename.done'), onDismiss);
	return (
		<ConfirmSheet
			title={t('groupSettings.rename.action')}
			confirmLabel={t('common.save')}
			request={request}
			onConfirm={form.handleSubmit}
			onDismiss={onDismiss}
		>
			<GroupNameField {...form.text('name')} onSubmitEditing={() => form.handleSubmit()} />
		</ConfirmSheet>
	);
}

export function NewCodeSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const request = useGroupAction(group.id, 'new-code');
	const [oldCode] = useState(group.inviteCode);
	const code = groupedCode(group.inviteCode ?? '');
	useEndOnceDone(
		group.inviteCode !== oldCode,
		t('groupSettings.newCode.done', { code }),
		onDismiss,
	);
	return (
		<ConfirmSheet
			title={t('groupSettings.newCode.title')}
			confirmLabel={t('groupSettings.newCode.confirm')}
			request={request}
			onConfirm={request.mutate}
			onDismiss={onDismiss}
		>
			<AppText>{t('groupSettings.newCode.text')}</AppText>
		</ConfirmSheet>
	);
}

export function CloseGroupSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const request = useGroupAction(group.id, 'close');
	return (
		<ConfirmSheet
			destructive
			title={t('groupSettings.close.title')}
			confirmLabel={t('groupSettings.close.action')}
			request={request}
			onConfirm={request.mutate}
			onDismiss={onDismiss}
		>
			<Fact large icon="lock" text={t('groupSettings.close.stops')} />
			<Fact large icon="eraser" text={t('groupSettings.close.erases')} />
			<Fact large icon="chart-simple" text={t('groupSettings.close.keeps')} />
		</ConfirmSheet>
	);
}
