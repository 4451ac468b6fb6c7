import { check, LIMITS, NewGroupSchema, type Election } from '@quorate/core';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { electionQuery } from '../../api/elections/elections';
import { useCreateGroup } from '../../api/groups/new-group';
import { useSignedIn } from '../../session/services';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { AppText } from '../ui/AppText';
import { ChoiceCard } from '../ui/ChoiceCard';
import { TextField } from '../ui/TextField';

export type NamedGroup = NonNullable<Election['group']>;

interface Props {
	readonly election: Election;
	readonly title: string;
	readonly onGroup: (group: NamedGroup) => void;
	readonly onDismiss: () => void;
}

/** Makes a group of an election's people. It also ends if a lost reply or another phone made one. */
export function SamePeopleSheet({ election, title, onGroup, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	const signedIn = useSignedIn();
	const request = useCreateGroup();
	const [id] = useState(() => uuid());
	const form = useFormik({
		initialValues: {
			name: t('samePeople.suggestedName', { name: election.organizerName }),
			listedOnly: true,
		},
		validate(values) {
			const checked = check(NewGroupSchema, values);
			return checked.ok ? {} : { name: t(`problem.${checked.problems.name ?? 'invalid'}`) };
		},
		onSubmit(values) {
			const requireReview = values.listedOnly && election.requireReview;
			const reload = (): Promise<void> =>
				signedIn.queryClient.prefetchQuery(electionQuery(signedIn, election.id));
			request.mutate(
				{ ...values, id, requireReview, fromElectionId: election.id },
				{ onSettled: () => void reload() },
			);
		},
	});
	const { name, listedOnly } = form.values;

	const group = request.isPending ? null : (request.data ?? election.group);
	const finish = useEffectEvent(onGroup);
	useEffect(() => {
		if (group) finish({ id: group.id, name: group.name });
	}, [group]);

	const admission = election.requireReview ? 'review' : 'list';
	return (
		<ConfirmSheet
			title={title}
			confirmLabel={t('samePeople.confirm')}
			request={request}
			onConfirm={() => form.handleSubmit()}
			onDismiss={onDismiss}
		>
			<AppText>{t('samePeople.text')}</AppText>
			<TextField
				label={t('samePeople.name')}
				value={name}
				limit={LIMITS.groupName.max}
				error={form.submitCount > 0 ? form.errors.name : undefined}
				selectTextOnFocus
				returnKeyType="done"
				onChangeText={form.handleChange('name')}
			/>
			<ChoiceCard
				id="listedOnly"
				role="checkbox"
				label={t('samePeople.admitLatecomers')}
				detail={t(`samePeople.latecomers.${listedOnly ? admission : 'anyone'}`)}
				checked={listedOnly}
				onChoose={() => void form.setFieldValue('listedOnly', !listedOnly)}
			/>
		</ConfirmSheet>
	);
}
