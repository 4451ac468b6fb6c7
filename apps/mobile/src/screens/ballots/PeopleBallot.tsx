import type { Election } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCandidates } from '../../api/elections/ballots';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Caption } from '../../components/ui/AppText';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { SearchField } from '../../components/ui/SearchField';
import { useSettled } from '../../hooks/useSettled';
import { useLook } from '../../theme/useLook';
import { BallotHeading } from './BallotHeading';
import type { Marks } from './useMarks';

export function PeopleBallot({
	election,
	marks,
}: {
	readonly election: Election;
	readonly marks: Marks;
}): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const [typed, setTyped] = useState('');
	const search = useSettled(typed.trim());
	const candidates = useCandidates(election.id, search);

	// A pick must stay within reach to be undone, also when the search hides it or the person has left.
	const unlisted = marks.picked.filter(
		({ id }) => !candidates.items.some(({ userId }) => userId === id),
	);
	return (
		<PagedList
			list={candidates}
			shape="rows"
			keyOf={({ userId }) => userId}
			row={({ userId, displayName }, hasLeft) => (
				<ChoiceCard
					id={userId}
					role="checkbox"
					label={displayName}
					checked={marks.has(userId)}
					// With more to load, the person may only have moved to the next page.
					disabled={hasLeft && !candidates.query.hasNextPage && !marks.has(userId)}
					onChoose={marks.toggle}
				/>
			)}
			header={
				<View style={tw`gap-3`}>
					<BallotHeading content={election} />
					<SearchField label={t('ballot.searchPeople')} value={typed} onChangeText={setTyped} />
					{unlisted.map((entry) => (
						<ChoiceCard key={entry.id} {...entry} role="checkbox" checked onChoose={marks.toggle} />
					))}
				</View>
			}
			empty={
				search ? (
					<Caption centered>{t('common.noMatches')}</Caption>
				) : (
					<EmptyState
						icon="user-clock"
						title={t('ballot.nobodyElseTitle')}
						text={t('ballot.nobodyElse')}
					/>
				)
			}
		/>
	);
}
