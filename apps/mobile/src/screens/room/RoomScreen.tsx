import { useFocusEffect } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElectionOnShow } from '../../api/elections/elections';
import { useGroupVotes } from '../../api/groups/group-votes';
import { useGroup } from '../../api/groups/groups';
import { PendingContent } from '../../components/layout/PendingContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../session/services';
import { voteOnStage, type Entry } from './on-stage';
import { RoomText } from './RoomText';
import { Slide } from './Slide';
import { VoteSlide } from './VoteSlide';

function Pending({ query }: Pick<ComponentProps<typeof PendingContent>, 'query'>): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={t('room.title')}>
			<ScreenBody>
				<PendingContent query={query} shape="page" />
			</ScreenBody>
		</Screen>
	);
}

function GroupRoom({ id, entry }: { readonly id: string; readonly entry?: Entry }): ReactNode {
	const { t } = useTranslation();
	const query = useGroup(id);
	const votes = useGroupVotes(id);
	const stagedId = useServerTime((now) => voteOnStage(votes.items, now, entry) ?? false);
	const group = query.data;
	if (!group) return <Pending query={query} />;
	if (!votes.query.data) return <Pending query={votes.query} />;

	const vote = votes.items.find((item) => item.id === stagedId);
	if (vote) {
		const alsoOpen = votes.items.filter((item) => item !== vote && item.status === 'open').length;
		return <VoteSlide key={vote.id} vote={vote} group={group} alsoOpen={alsoOpen} />;
	}
	return (
		<Slide phase="joining" caption="" title={group.name} door={group}>
			<RoomText color="muted" size={[32, 16]}>
				{t(group.closedAt ? 'refusal.group_closed.message' : 'room.noVoteYet')}
			</RoomText>
		</Slide>
	);
}

/** It follows the election's group, also one that is made while the room watches. */
function ElectionRoom({ id }: { readonly id: string }): ReactNode {
	const { connection } = useServices();
	const [entry] = useState(() => ({ id, at: connection.now() }));
	const query = useElectionOnShow(id);
	if (!query.data) return <Pending query={query} />;
	const { group } = query.data;
	return group ? <GroupRoom id={group.id} entry={entry} /> : <VoteSlide vote={query.data} />;
}

/** For a projector, or a phone held up: how to join, then the vote, then its verdict. */
export function RoomScreen({ route: { params } }: ScreenProps<'Room'>): ReactNode {
	const { device } = useServices();
	useFocusEffect(device.keepAwake);
	useFocusEffect(device.fillWindow);
	return 'groupId' in params ? (
		<GroupRoom id={params.groupId} />
	) : (
		<ElectionRoom key={params.electionId} id={params.electionId} />
	);
}
