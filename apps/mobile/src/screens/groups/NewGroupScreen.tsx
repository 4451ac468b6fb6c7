import { GroupChangeSchema, type Group } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useCreateGroup } from '../../api/groups/new-group';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { Fact } from '../../components/ui/Fact';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import type { StoredInput } from '../../hooks/useStoredInput';
import { useStack } from '../../routes';
import { failedWith } from '../../session/failure';
import { useStoredGroupForm, type GroupForm } from './group-form';
import { AdmissionRules, GroupNameField } from './GroupFields';

const BLANK = { name: '', listedOnly: true, requireReview: false, joins: true, wasSent: false };

function NewGroupForm({ stored }: { readonly stored: StoredInput<GroupForm> }): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const request = useCreateGroup();
	const [initialValues] = useState(() => stored.restored ?? { ...BLANK, id: uuid() });
	const form = useCheckedForm<GroupForm>(GroupChangeSchema, initialValues, send);
	const { values } = form;

	function change(changes: Partial<GroupForm>): Promise<void> {
		void form.setValues({ ...values, ...changes });
		return stored.keep({ ...values, ...changes });
	}

	async function send({ id, name, listedOnly, requireReview, joins }: GroupForm): Promise<void> {
		await change({ wasSent: true });
		request.mutate({ id, name, listedOnly, requireReview, joins }, { onSuccess: open });
	}

	function open({ id: groupId, listedOnly }: Group): void {
		stored.forget();
		navigation.replace('Group', { groupId });
		if (listedOnly) navigation.navigate('Invitations', { groupId, tab: 'add' });
	}

	const isUnconfirmed = request.isIdle
		? initialValues.wasSent
		: failedWith(request.error, 'unreachable');
	const notice = isUnconfirmed ? (
		<Callout
			tone="warning"
			title={t('newGroup.unconfirmedTitle')}
			text={t('newGroup.unconfirmed')}
		/>
	) : (
		<FailureCallout error={request.error} />
	);

	return (
		<>
			<ScreenBody>
				<GroupNameField
					autoFocus={!stored.restored}
					{...form.text('name')}
					onChangeText={(name) => void change({ name })}
				/>
				<AdmissionRules rules={values} onChange={(rules) => void change(rules)} />
				<ChoiceCard
					id="joins"
					role="checkbox"
					label={t('newGroup.joins')}
					detail={t('newGroup.joinsHint')}
					checked={values.joins}
					onChoose={() => void change({ joins: !values.joins })}
				/>
				{values.listedOnly && <Fact icon="list-ul" text={t('newGroup.next')} />}
			</ScreenBody>
			<ActionBar above={notice}>
				<Button
					grow
					kind="filled"
					label={t('groups.create')}
					busy={form.isSubmitting || request.isPending}
					onPress={form.handleSubmit}
				/>
			</ActionBar>
		</>
	);
}

export function NewGroupScreen(): ReactNode {
	const { t } = useTranslation();
	const stored = useStoredGroupForm();
	return <Screen title={t('newGroup.title')}>{stored && <NewGroupForm stored={stored} />}</Screen>;
}
