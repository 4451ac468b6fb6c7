import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PublishSheet } from '../../components/election/PublishSheet';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Callout, FailureCallout } from '../../components/ui/Callout';
import type { StoredInput } from '../../hooks/useStoredInput';
import { useStack } from '../../routes';
import { failedWith } from '../../session/failure';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { DiscardButton } from './DiscardButton';
import { scheduleOf, toFields, type FormValues } from './form-values';
import { OptionsSection } from './OptionsSection';
import { PicksSection } from './PicksSection';
import { QuestionSection } from './QuestionSection';
import { RulesSection } from './RulesSection';
import { ScheduleSection } from './ScheduleSection';
import { TypeSection } from './TypeSection';
import { useElectionForm } from './useElectionForm';
import { useErrorAnchors } from './useErrorAnchors';

interface Props {
	readonly editsDraft: boolean;
	readonly start: () => FormValues;
	readonly stored: StoredInput<FormValues>;
}

export function ElectionForm({ editsDraft, start, stored }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { connection } = useServices();
	const navigation = useStack();
	const { values, errors, change, request, isConfirming, ...form } = useElectionForm(
		start,
		stored,
		editsDraft,
	);
	const { scroll, content, anchor } = useErrorAnchors(errors, form.refusals);
	const section = { errors, change, anchor };

	const failure = failedWith(request.error, 'not_a_draft') ? (
		<Callout tone="error" text={t('editor.earlierPublished')} />
	) : (
		<FailureCallout error={request.error} />
	);

	function preview(): void {
		const fields = toFields(values, connection.now());
		const options = fields.options.map(({ label }, index) => ({ id: String(index), label }));
		navigation.navigate('BallotPreview', { content: { ...fields, options } });
	}

	return (
		<Screen
			title={t(editsDraft ? 'editor.editTitle' : 'editor.newTitle')}
			action={form.hasInput && <DiscardButton onDiscard={stored.discard} />}
		>
			<ScreenBody ref={scroll}>
				<View ref={content} collapsable={false} style={tw`gap-6`}>
					{stored.restored && <Callout icon="clock-rotate-left" text={t('editor.restored')} />}
					<QuestionSection {...section} title={values.title} description={values.description} />
					<TypeSection {...section} type={values.type} />
					{values.type === 'open' ? (
						<PicksSection {...section} votesPerVoter={values.votesPerVoter} />
					) : (
						<OptionsSection
							{...section}
							type={values.type}
							options={values.options}
							maxSelections={values.maxSelections}
						/>
					)}
					<ScheduleSection
						{...section}
						opensAt={values.opensAt}
						closesAt={values.closesAt}
						lengthMs={values.lengthMs}
					/>
					<RulesSection
						{...section}
						resultVisibility={values.resultVisibility}
						requireReview={values.requireReview}
					/>
					<Button icon="eye" label={t('editor.preview')} onPress={preview} />
				</View>
			</ScreenBody>
			<ActionBar above={!isConfirming && failure}>
				<Button
					grow
					label={t('editor.saveDraft')}
					busy={request.isPending && !isConfirming}
					onPress={form.saveDraft}
				/>
				<Button grow kind="filled" label={t('publish.action')} onPress={form.askToPublish} />
			</ActionBar>
			{isConfirming && (
				<PublishSheet
					election={toFields(values, connection.now())}
					scheduleAt={(now) => scheduleOf(values, now)}
					request={request}
					onConfirm={form.publish}
					onDismiss={form.stopConfirming}
				/>
			)}
		</Screen>
	);
}
