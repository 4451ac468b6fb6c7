import { codeHalves, GroupChangeSchema, type Group } from '@quorate/core';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useEditGroup, useGroupAction } from '../../api/groups/group-settings';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { AppText } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { useFlash } from '../../hooks/useFlash';
import { GroupNameField, nameErrors } from './GroupFields';

export interface GroupSheetProps {
	readonly group: Group;
	readonly onDismiss: () => void;
}

/** Ends a sheet by how the group stands, which also tells of a change whose reply was lost. */
function useEndOnceDone(isDone: boolean, message: string, onDismiss: () => void): void {
	const flash = useFlash();
	const end = useEffectEvent(() => {
		flash(message);
		onDismiss();
	});
	useEffect(() => {
		if (isDone) end();
	}, [isDone]);
}

export function RenameGroupSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const request = useEditGroup(group.id);
	const form = useFormik({
		initialValues: { name: group.name },
		validate: nameErrors,
		onSubmit: (values) => request.mutate(v.parse(GroupChangeSchema, values)),
	});
	useEndOnceDone(request.variables?.name === group.name, t('groupSettings.rename.done'), onDismiss);
	return (
		<ConfirmSheet
			title={t('groupSettings.rename.action')}
			confirmLabel={t('common.save')}
			request={request}
			onConfirm={form.handleSubmit}
			onDismiss={onDismiss}
		>
			<GroupNameField
				value={form.values.name}
				onChangeText={form.handleChange('name')}
				onSubmitEditing={() => form.handleSubmit()}
				error={form.submitCount > 0 ? form.errors.name : undefined}
			/>
		</ConfirmSheet>
	);
}

export function NewCodeSheet({ group, onDismiss }: GroupSheetProps): ReactNode {
	const { t } = useTranslation();
	const request = useGroupAction(group.id, 'new-code');
	const [oldCode] = useState(group.inviteCode);
	const code = codeHalves(group.inviteCode ?? '').join(' ');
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
