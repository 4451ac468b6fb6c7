import { PARTICIPANT_STATES, type Participant, type ParticipantState } from '@quorate/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useParticipants } from '../../api/rolls/participants';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { LoadingShapes } from '../../components/layout/PendingContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { WithRoll, type Roll } from '../../components/roll/WithRoll';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { SearchField } from '../../components/ui/SearchField';
import { Segments } from '../../components/ui/Segments';
import { useSettled } from '../../hooks/useSettled';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';
import { ListedPersonSheet, type MatchQuestion } from './ListedPersonSheet';
import { MemberRow } from './MemberRow';
import { ReviewCard } from './ReviewCard';

const NOBODY: readonly Participant[] = [];

function GroupNotice({
	group,
	waiting,
}: {
	readonly group: NonNullable<Roll['group']>;
	readonly waiting: number | null;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	return (
		<Callout text={t('participants.ofGroup', { name: group.name })}>
			<Button
				label={
					waiting
						? t('participants.reviewMembers', { count: waiting })
						: t('participants.openMembers')
				}
				onPress={() => navigation.push('Participants', { groupId: group.id })}
			/>
		</Callout>
	);
}

function Participants({ roll }: { readonly roll: Roll }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { kind, group, requireReview, listedOnly, awaitingReview } = roll;
	const hasStates = !group && (kind === 'group' || requireReview || listedOnly);
	const startsOnWaiting = Boolean(awaitingReview) || (kind === 'election' && requireReview);
	const [state, setState] = useState<ParticipantState>(
		hasStates && startsOnWaiting ? 'awaiting_review' : 'admitted',
	);
	const [typed, setTyped] = useState('');
	const [question, setQuestion] = useState<MatchQuestion | null>(null);
	const q = useSettled(typed.trim());
	const { items, query } = useParticipants(roll, { state, q });
	const totals = query.data?.pages[0]?.totals;
	// While a tab loads, the query still holds the last one's people.
	const isOtherTab = query.isPlaceholderData && items[0]?.state !== state;
	const hasPeople = Object.values(totals ?? {}).some((count) => count > 0);

	function empty(): ReactElement {
		if (isOtherTab) return <LoadingShapes shape="rows" />;
		if (q) return <Caption centered>{t('common.noMatches')}</Caption>;
		return (
			<EmptyState
				icon="users"
				title={t(`participants.empty.${state}.title`)}
				text={t(`participants.empty.${state}.text`)}
			/>
		);
	}

	function row(participant: Participant, hasLeft: boolean): ReactElement {
		const props = { roll, participant, hasLeft };
		if (state === 'admitted') return <MemberRow {...props} />;
		return <ReviewCard key={state} {...props} askWho={setQuestion} />;
	}

	return (
		<>
			{hasStates && (
				<Segments
					values={PARTICIPANT_STATES}
					selected={state}
					labelOf={(value) => t(`participants.tab.${value}`)}
					countOf={(value) => totals?.[value]}
					onSelect={setState}
				/>
			)}
			<PagedList
				list={{ items: isOtherTab ? NOBODY : items, query }}
				filter={`${state} ${q}`}
				shape="rows"
				row={row}
				empty={empty()}
				header={
					<View style={tw`gap-3`}>
						{group && <GroupNotice group={group} waiting={awaitingReview} />}
						{(hasPeople || typed !== '') && (
							<SearchField label={t('participants.search')} value={typed} onChangeText={setTyped} />
						)}
						{hasPeople && !hasStates && (
							<Caption>{t('people.count', { count: totals?.admitted ?? 0 })}</Caption>
						)}
					</View>
				}
			/>
			{question && (
				<ListedPersonSheet roll={roll} {...question} onDismiss={() => setQuestion(null)} />
			)}
		</>
	);
}

export function ParticipantsScreen({ route: { params } }: ScreenProps<'Participants'>): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={t('groupId' in params ? 'participants.members' : 'participants.title')}>
			<WithRoll of={params}>
				{(roll) =>
					roll.canManage ? (
						<Participants roll={roll} />
					) : (
						<ScreenBody>
							<Callout text={t('participants.organizersOnly')} />
						</ScreenBody>
					)
				}
			</WithRoll>
		</Screen>
	);
}
