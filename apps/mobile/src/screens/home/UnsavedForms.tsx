import { ELECTION_TYPES, isBlank } from '@quorate/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useElectionAfter } from '../../api/elections/drafts';
import { AttemptSchema } from '../../api/elections/save-attempt';
import { TYPE_ICONS } from '../../components/election/ElectionLabels';
import { AppText, Caption } from '../../components/ui/AppText';
import { Fact } from '../../components/ui/Fact';
import { Icon } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { Tappable } from '../../components/ui/Tappable';
import { useStoredElectionForms, type StoredForm } from '../../hooks/useStoredInput';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';

const SummarySchema = v.object({
	id: v.string(),
	title: v.string(),
	type: v.picklist(ELECTION_TYPES),
	attempt: v.nullish(AttemptSchema, null),
});

type Form = StoredForm<v.InferOutput<typeof SummarySchema>>;

export const useUnsavedForms = (): Form[] => useStoredElectionForms(SummarySchema);

function UnsavedForm({ name, input: { id, title, type, attempt }, forget }: Form): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const found = useElectionAfter(id, attempt);
	const hasArrived = attempt !== null && found?.revision === attempt.revision;
	useEffect(() => {
		if (hasArrived) forget();
	}, [hasArrived, forget]);
	if (hasArrived) return null;

	const state = attempt && found === undefined ? 'unconfirmed' : 'unsaved';
	const kind = name.startsWith('edit:') ? 'edit' : 'new';
	return (
		<Tappable
			onPress={() => navigation.navigate('Editor', { form: name })}
			style={tw`flex-row items-center gap-3 rounded-xl border border-dashed border-edge bg-card p-4`}
		>
			<View style={tw`flex-1 gap-2`}>
				<View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
					<Pill tone="warning" icon="pen" label={t(`editor.progress.${state}`)} />
					<Fact icon={TYPE_ICONS[type]} text={t(`type.${type}`)} />
				</View>
				<AppText size="section" bold>
					{isBlank(title) ? t('editor.untitled') : title}
				</AppText>
				<Caption>{t(`editor.kept.${state === 'unsaved' ? kind : state}`)}</Caption>
			</View>
			<Icon name="chevron-right" size={12} />
		</Tappable>
	);
}

export function UnsavedForms({ forms }: { readonly forms: readonly Form[] }): ReactNode {
	const { tw } = useLook();
	return (
		<View style={tw`gap-3`}>
			{forms.map((form) => (
				<UnsavedForm key={form.name} {...form} />
			))}
		</View>
	);
}
