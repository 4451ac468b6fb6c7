import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroups } from '../../../api/groups/groups';
import { PeopleField } from '../../../components/roll/PeopleField';
import { Callout } from '../../../components/ui/Callout';
import { ChipChoice } from '../../../components/ui/ChipChoice';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import { Fact } from '../../../components/ui/Fact';
import type { ListReading } from '../../../hooks/usePeopleList';
import { votersText } from '../../../i18n/voters-text';
import { useLook } from '../../../theme/useLook';
import { hasOwnList } from '../values/form-fields';
import type { FormValues } from '../values/form-values';
import type { SectionProps } from './section-props';

type Props = SectionProps<'group' | 'listedOnly' | 'requireReview' | 'list' | 'alreadyListed'> & {
	readonly reading: ListReading;
};

export const VotersSection = memo(function VotersSection(props: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { group, listedOnly, requireReview, alreadyListed, change } = props;
	const groups = useGroups().items;
	const own = groups.filter(({ canManage, closedAt }) => canManage && !closedAt);
	const isChosen = ({ id }: { readonly id: string }): boolean => id === group?.id;
	const offered = group && !own.some(isChosen) ? [group, ...own] : own;
	const takesList = hasOwnList(props);

	const choose = (voters: Pick<FormValues, 'group' | 'listedOnly'>) => (): void =>
		change({ ...voters, knowsEligible: voters.listedOnly || voters.group !== null });

	return (
		<View style={tw`gap-3`}>
			<ChipChoice
				label={t('editor.voters.label')}
				chips={[
					{
						label: t('editor.voters.anyone'),
						checked: !listedOnly && !group,
						onPress: choose({ group: null, listedOnly: false }),
					},
					{
						label: t('editor.voters.list'),
						checked: takesList,
						onPress: choose({ group: null, listedOnly: true }),
					},
					...offered.map(({ id, name }) => ({
						label: name,
						checked: isChosen({ id }),
						onPress: choose({ group: { id, name }, listedOnly: false }),
					})),
				]}
			/>
			{(group !== null || listedOnly) && <Fact icon="users" text={votersText(props)} />}
			{Boolean(groups.find(isChosen)?.closedAt) && (
				<Callout tone="warning" text={t('refusal.group_closed.message')} />
			)}
			{alreadyListed > 0 && (
				<Callout
					tone={group ? 'warning' : 'primary'}
					text={t(group ? 'editor.voters.listErased' : 'editor.voters.alreadyListed', {
						count: alreadyListed,
					})}
				/>
			)}
			{takesList && (
				<View ref={props.anchor('list')} collapsable={false}>
					<PeopleField
						text={props.list}
						reading={props.reading}
						error={props.errors.list}
						onChange={(list) => change({ list })}
					/>
				</View>
			)}
			{!group && (
				<ChoiceCard
					id="requireReview"
					role="checkbox"
					label={t('editor.requireReview')}
					detail={t('editor.requireReviewHint')}
					checked={requireReview}
					onChoose={() => change({ requireReview: !requireReview })}
				/>
			)}
		</View>
	);
});
