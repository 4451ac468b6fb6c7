import { INVITATION_STATES, type InvitationState, type InvitationTotals } from '@quorate/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvitations } from '../../api/rolls/invitations';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { LoadingShapes } from '../../components/layout/PendingContent';
import type { Roll } from '../../components/roll/WithRoll';
import { Caption } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { SearchField } from '../../components/ui/SearchField';
import { Segments } from '../../components/ui/Segments';
import { useSettled } from '../../hooks/useSettled';
import { useLook } from '../../theme/useLook';
import { AddedCallout } from './AddedCallout';
import { InvitationRow } from './InvitationRow';
import { TextingBar } from './TextingBar';
import type { AddOutcome } from './useAddingPeople';

type Filter = InvitationState | 'all';

const FILTERS: readonly Filter[] = ['all', 'accepted', 'sent'];
const FILTERS_IF_ANY = ['failed', 'listed'] as const;

function countOf(totals: InvitationTotals, filter: Filter): number {
	if (filter === 'all') return INVITATION_STATES.reduce((sum, state) => sum + totals[state], 0);
	return totals[filter] - (filter === 'sent' ? totals.sending : 0);
}

interface Props {
	readonly roll: Roll;
	readonly outcome: AddOutcome | undefined;
	readonly onAdd: () => void;
}

export function InvitationList({ roll, outcome, onAdd }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [filter, setFilter] = useState<Filter>('all');
	const [typed, setTyped] = useState('');
	const q = useSettled(typed.trim());
	const list = useInvitations(roll, { q, state: filter === 'all' ? undefined : filter });
	const totals = list.query.data?.pages[0]?.totals;
	const isNarrowed = filter !== 'all' || typed !== '' || q !== '';

	// Only the whole list tells that a row is gone, and not merely elsewhere.
	const fateOfLeft = isNarrowed || list.query.hasNextPage ? 'moved' : 'removed';

	function empty(): ReactElement {
		if (isNarrowed) {
			return <Caption centered>{t(q ? 'common.noMatches' : 'invitations.noneHere')}</Caption>;
		}
		if (list.query.isFetching && outcome) return <LoadingShapes shape="rows" />;
		return (
			<EmptyState icon="list-ul" title={t('invitations.emptyTitle')} text={t('invitations.empty')}>
				{roll.phase !== 'over' && <Button label={t('invitations.tab.add')} onPress={onAdd} />}
			</EmptyState>
		);
	}

	return (
		<>
			<PagedList
				list={list}
				filter={`${filter} ${q}`}
				shape="rows"
				empty={empty()}
				row={(invitation, hasLeft) => (
					<InvitationRow roll={roll} invitation={invitation} fate={hasLeft ? fateOfLeft : null} />
				)}
				header={
					<View style={tw`gap-3`}>
						{outcome && <AddedCallout outcome={outcome} />}
						{(isNarrowed || list.items.length > 0) && (
							<>
								<SearchField
									label={t('invitations.search')}
									value={typed}
									onChangeText={setTyped}
								/>
								{roll.phase === 'draft' ? (
									<Callout text={t('invitations.add.draft')} />
								) : (
									<Segments
										chips
										values={[
											...FILTERS,
											...FILTERS_IF_ANY.filter((state) => state === filter || totals?.[state]),
										]}
										selected={filter}
										labelOf={(value) => t(`invitations.state.${value}`)}
										countOf={(value) => totals && countOf(totals, value)}
										onSelect={setFilter}
									/>
								)}
							</>
						)}
					</View>
				}
			/>
			{totals && roll.phase === 'underway' && (
				// Starts afresh when there is nothing left to do, so that no error outlives its cause.
				<TextingBar key={`${totals.failed > 0} ${totals.listed > 0}`} roll={roll} totals={totals} />
			)}
		</>
	);
}
