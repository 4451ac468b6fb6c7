import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PublishSheet } from '../../components/election/PublishSheet';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Fact } from '../../components/ui/Fact';
import type { StoredInput } from '../../hooks/useStoredInput';
import { ruleSentence } from '../../i18n/rule-text';
import { votersText } from '../../i18n/voters-text';
import { useStack } from '../../routes';
import { useServices } from '../../session/services';
import { useLook } from '../../theme/useLook';
import { DiscardButton } from './DiscardButton';
import { FormNotice, ListProgress, SendingNotice } from './FormNotice';
import { OptionsSection } from './sections/OptionsSection';
import { PicksSection } from './sections/PicksSection';
import { QuestionSection } from './sections/QuestionSection';
import { RulesSection } from './sections/RulesSection';
import { ScheduleSection } from './sections/ScheduleSection';
import { SettingsSection } from './sections/SettingsSection';
import { TypeSection } from './sections/TypeSection';
import { VotersSection } from './sections/VotersSection';
import { useElectionForm } from './useElectionForm';
import { useErrorAnchors } from './useErrorAnchors';
import { fieldsSoFar, sharesInForce } from './values/form-fields';
import type { FormValues } from './values/form-values';

interface Props {
	readonly editsDraft: boolean;
	readonly start: () => FormValues;
	readonly stored: StoredInput<FormValues>;
	readonly onDiscard: () => void;
}

export function ElectionForm({ editsDraft, start, stored, onDiscard }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { connection } = useServices();
	const navigation = useStack();
	const form = useElectionForm(start, stored);
	const { values, errors, change, sending, isConfirming, reading } = form;
	const [startedInGroup] = useState(values.group !== null);
	const setback = sending.conflict ?? sending.error;
	const { scroll, content, anchor } = useErrorAnchors(errors, form.refusals);
	const section = { errors, change, anchor };
	const fields = fieldsSoFar(values, connection.now());

	useEffect(() => {
		if (setback) scroll.current?.scrollTo({ y: 0 });
	}, [setback, scroll]);

	function preview(): void {
		const options = fields.options.map(({ label }, index) => ({ id: String(index), label }));
		navigation.navigate('BallotPreview', { content: { ...fields, options } });
	}

	return (
		<Screen
			title={t(editsDraft ? 'editor.editTitle' : 'editor.newTitle')}
			action={form.hasInput && <DiscardButton sending={sending} onDiscard={onDiscard} />}
		>
			<ScreenBody ref={scroll}>
				<View ref={content} collapsable={false} style={tw`gap-6`}>
					<FormNotice form={form} />
					{startedInGroup && <Fact icon="users" text={votersText(values)} />}
					<QuestionSection {...section} title={values.title} description={values.description} />
					<TypeSection {...section} type={values.type} />
					{values.type === 'open' ? (
						<PicksSection {...section} votesPerVoter={values.votesPerVoter} />
					) : (
						<OptionsSection
							{...section}
							type={values.type}
							options={values.options}
							motionChoice={values.motionChoice}
							maxSelections={values.maxSelections}
							seats={values.seats}
						/>
					)}
					<RulesSection
						{...section}
						sentence={ruleSentence(fields)}
						isMotion={fields.isMotion}
						type={values.type}
						needed={values.needed}
						{...sharesInForce(values)}
						quorumSize={values.quorumSize}
						knowsEligible={values.knowsEligible}
					/>
					<ScheduleSection
						{...section}
						opensAt={values.opensAt}
						closesAt={values.closesAt}
						lengthMs={values.lengthMs}
						savedOpensAt={values.savedOpensAt}
					/>
					<SettingsSection {...section} resultVisibility={values.resultVisibility} />
					<VotersSection
						{...section}
						group={values.group}
						listedOnly={values.listedOnly}
						requireReview={values.requireReview}
						list={values.list}
						alreadyListed={values.alreadyListed}
						reading={reading}
					/>
					<Button icon="eye" label={t('editor.preview')} onPress={preview} />
				</View>
			</ScreenBody>
			<ActionBar above={isConfirming ? null : <ListProgress sending={sending} />}>
				<Button
					grow
					label={t('editor.saveDraft')}
					busy={sending.isPending && !isConfirming}
					onPress={form.saveDraft}
				/>
				<Button grow kind="filled" label={t('publish.action')} onPress={form.askToPublish} />
			</ActionBar>
			{isConfirming && (
				<PublishSheet
					election={{ ...fields, group: values.group, listedOnly: values.listedOnly }}
					listSize={reading.people.length + values.alreadyListed}
					request={sending}
					failure={<SendingNotice sending={sending} />}
					onConfirm={form.publish}
					onDismiss={form.stopConfirming}
				>
					{reading.problems.length > 0 && (
						<Callout
							tone="warning"
							text={t('publish.skipped', { count: reading.problems.length })}
						/>
					)}
				</PublishSheet>
			)}
		</Screen>
	);
}
