import type { Election, Group } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useGroupVotes } from '../../api/groups/group-votes';
import { ActionBar } from '../../components/layout/ActionBar';
import { LoadMoreButton, usePagingProps } from '../../components/layout/Paging';
import { PendingContent } from '../../components/layout/PendingContent';
import { ScreenBody, useScrollProps } from '../../components/layout/Screen';
import { Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';
import { GroupFrame } from './GroupFrame';
import { GroupHeader } from './GroupHeader';
import { DayHeading, meetingDays, PastVote, type MeetingDay } from './PastVotes';
import { VotesAhead } from './VotesAhead';

function GroupVotes({ group }: { readonly group: Group }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const votes = useGroupVotes(group.id);
	const { items, query } = votes;
	const days = meetingDays(items, useTimeFormat());
	const { id, name, canManage, closedAt } = group;

	return (
		<>
			<SectionList<Election, MeetingDay>
				{...useScrollProps()}
				sections={days}
				stickySectionHeadersEnabled={false}
				renderSectionHeader={({ section }) => <DayHeading day={section} votes={votes} />}
				renderItem={({ item }) => <PastVote vote={item} />}
				ListHeaderComponent={
					<View style={tw`gap-3`}>
						<GroupHeader group={group} />
						{query.data && !closedAt && <VotesAhead group={group} votes={items} />}
						{days.length > 0 && <Heading style={tw`-mb-2 mt-3`}>{t('group.decided')}</Heading>}
					</View>
				}
				ListFooterComponent={
					// Until its first load, the list holds only the votes that the phone met elsewhere.
					query.dataUpdatedAt ? (
						<LoadMoreButton query={query} />
					) : (
						<PendingContent query={query} shape="card" />
					)
				}
				{...usePagingProps(query)}
			/>
			{canManage && !closedAt && (
				<ActionBar>
					<Button
						grow
						kind="filled"
						icon="plus"
						label={t('group.newVote')}
						onPress={() =>
							navigation.navigate('Editor', { form: `group:${id}`, start: { group: { id, name } } })
						}
					/>
				</ActionBar>
			)}
		</>
	);
}

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactNode {
	const { t } = useTranslation();
	return (
		<GroupFrame key={params.groupId} title={t('group.title')} groupId={params.groupId}>
			{(group) =>
				group.canManage || group.me?.state === 'admitted' ? (
					<GroupVotes group={group} />
				) : (
					<ScreenBody>
						<GroupHeader group={group} />
					</ScreenBody>
				)
			}
		</GroupFrame>
	);
}
