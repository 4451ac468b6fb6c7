import { isUnderway, type Election, type Group } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_ICONS } from '../../components/election/ElectionLabels';
import { ElectionTile } from '../../components/election/ElectionTile';
import { PublishDraftSheet } from '../../components/election/PublishDraftSheet';
import { AppText, Caption, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useServerTime } from '../../hooks/useServerTime';
import { shownStatus } from '../../hooks/useStanding';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { topPlaces } from './top-places';
import { VoteRow } from './VoteRow';

interface Props {
	readonly group: Group;
	readonly votes: readonly Election[];
}

interface NoneOpenProps {
	readonly hint: 'member' | 'organizer' | 'agenda';
	/** The tile of an organizer who also votes has one more line, for the turnout. */
	readonly tall: boolean;
}

/** As tall as the tile that takes its place. */
function NoneOpen({ hint, tall }: NoneOpenProps): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	return (
		<View
			style={tw.style(
				'justify-center gap-1 rounded-xl border border-dashed border-edge px-4 py-6',
				tall ? 'min-h-[199px]' : 'min-h-[171px]',
			)}
		>
			<AppText bold centered>
				{t('group.noneOpen')}
			</AppText>
			<Caption centered>{t(`group.noneOpenHint.${hint}`)}</Caption>
		</View>
	);
}

function useTopPlaces(openIds: readonly string[]): readonly string[] {
	const [shownIds, setShownIds] = useState(openIds);
	const ids = useIsFocused() ? topPlaces(shownIds, openIds) : [];
	if (ids.join() !== shownIds.join()) setShownIds(ids);
	return ids.length > 0 ? ids : openIds;
}

/** A group's open votes, its scheduled ones, and for organizers its drafts. */
export function VotesAhead({ group: { canManage, me }, votes }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { dayAndClock } = useTimeFormat();
	const navigation = useStack();
	const [publishingId, setPublishingId] = useState<string | null>(null);
	const underway = votes.filter(({ status }) => isUnderway(status));
	const openIds = useServerTime((now) =>
		underway.flatMap((vote) => (shownStatus(vote, now) === 'open' ? vote.id : [])).join(),
	);
	const open = underway.filter(({ id }) => openIds.includes(id));
	const onTop = useTopPlaces(open.map(({ id }) => id)).flatMap(
		(id) => votes.find((vote) => vote.id === id) ?? [],
	);
	const coming = underway.filter(({ id }) => !openIds.includes(id));
	const drafts = votes.filter(({ status }) => canManage && status === 'draft');
	const publishing = votes.find(({ id }) => id === publishingId);
	const organizerHint = drafts.length > 0 ? 'agenda' : 'organizer';
	const show = (electionId: string) => () => navigation.navigate('Overview', { electionId });

	return (
		<>
			{onTop.length === 0 && (
				<NoneOpen hint={canManage ? organizerHint : 'member'} tall={canManage && me !== null} />
			)}
			{onTop.map((vote) => (
				<ElectionTile key={vote.id} election={vote} inGroup />
			))}

			{coming.length > 0 && <Heading style={tw`mt-3`}>{t('group.coming')}</Heading>}
			{coming.map(({ id, title, opensAt }) => (
				<VoteRow
					key={id}
					title={title}
					fact={{ icon: 'calendar', text: t('summary.opens', { time: dayAndClock(opensAt) }) }}
					onPress={show(id)}
				/>
			))}

			{drafts.length > 0 && (
				<View style={tw`mt-3`}>
					<Heading>{t('group.agenda')}</Heading>
					<Caption>{t('group.agendaHint')}</Caption>
				</View>
			)}
			{drafts.map(({ id, title, type }) => (
				<VoteRow
					key={id}
					title={title}
					fact={{ icon: TYPE_ICONS[type], text: t(`type.${type}`) }}
					onPress={show(id)}
				>
					<Button
						kind="plain"
						label={t('publish.action')}
						fullLabel={t('summary.actionOn', { action: t('publish.action'), title })}
						onPress={() => setPublishingId(id)}
					/>
				</VoteRow>
			))}
			{publishing && (
				<PublishDraftSheet draft={publishing} onDismiss={() => setPublishingId(null)} />
			)}
		</>
	);
}
