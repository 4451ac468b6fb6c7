import { LIMITS, NewGroupSchema, type Election } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { electionQuery } from '../../api/elections/elections';
import { useCreateGroup } from '../../api/groups/new-group';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useWhen } from '../../hooks/useWhen';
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
	const suggested = {
		name: t('samePeople.suggestedName', { name: election.organizerName }),
		listedOnly: true,
	};
	const form = useCheckedForm(NewGroupSchema, suggested, (values) => {
		const requireReview = values.listedOnly && election.requireReview;
		const reload = (): Promise<void> =>
			signedIn.queryClient.prefetchQuery(electionQuery(signedIn, election.id));
		request.mutate(
			{ ...values, id, requireReview, fromElectionId: election.id },
			{ onSettled: () => void reload() },
		);
	});
	const { listedOnly } = form.values;

	const group = request.isPending ? null : (request.data ?? election.group);
	useWhen(group, (made) => onGroup({ id: made.id, name: made.name }));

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
				label={t('newGroup.name')}
				limit={LIMITS.groupName.max}
				selectTextOnFocus
				enterKeyHint="done"
				{...form.text('name')}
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
