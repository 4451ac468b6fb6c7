import { hasEnded, type Election, type Result } from '@quorate/core';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useResult } from '../../api/elections/results';
import { useOutcomes } from '../../api/groups/group-votes';
import type { Paged } from '../../api/paged';
import { verdictLook } from '../../components/election/VerdictCard';
import { Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { FactProps } from '../../components/ui/Fact';
import { useShare } from '../../hooks/useShare';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { reportsText } from '../../i18n/report-text';
import type { TimeFormat } from '../../i18n/time-format';
import { verdictWords } from '../../i18n/verdict-text';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { VoteRow } from './VoteRow';

export interface MeetingDay {
	/** The day, in words. */
	readonly key: string;
	readonly data: Election[];
}

const dayOf = ({ closedAt, closesAt }: Election, { day }: TimeFormat): string =>
	day(closedAt ?? closesAt);

/** The votes that have ended, by the day on which they did. */
export function meetingDays(votes: readonly Election[], format: TimeFormat): MeetingDay[] {
	const days = new Map<string, Election[]>();
	for (const vote of votes.filter(({ status }) => hasEnded(status))) {
		const day = dayOf(vote, format);
		days.set(day, [...(days.get(day) ?? []), vote]);
	}
	return [...days].map(([key, data]) => ({ key, data }));
}

export function DayHeading({
	day,
	votes,
}: {
	readonly day: MeetingDay;
	readonly votes: Paged<Election>;
}): ReactNode {
	const { tw } = useLook();
	const format = useTimeFormat();
	const loadOutcomes = useOutcomes(votes, (vote) => dayOf(vote, format) === day.key);
	const share = useShare(async () => reportsText(await loadOutcomes(), format));
	const action = t('group.shareDay');
	return (
		<View
			style={tw`-my-2 -mr-3 min-h-12 flex-row flex-wrap content-center items-center justify-between`}
		>
			<Heading size="caption" color="muted">
				{day.key}
			</Heading>
			{day.data.some(({ status }) => status === 'closed') && (
				<Button
					kind="plain"
					label={action}
					fullLabel={t('summary.actionOn', { action, title: day.key })}
					{...share}
				/>
			)}
		</View>
	);
}

function outcomeOf(vote: Election, result: Result | null): FactProps {
	if (vote.status === 'cancelled') return { icon: 'ban', text: t('status.cancelled') };
	if (!vote.withdrawal && !result?.verdict) {
		return { icon: 'chart-simple', color: 'primary', text: t('summary.seeResults') };
	}
	const { headline, figures } = verdictWords(vote, result);
	const { icon, tone } = verdictLook(result);
	return { icon, color: tone, bold: true, text: figures ? `${headline}: ${figures}` : headline };
}

/** Gives the verdict if the phone has it. Asking would cost a request for each row. */
export const PastVote = memo(function PastVote({ vote }: { readonly vote: Election }): ReactNode {
	const navigation = useStack();
	const result = useResult(vote, false).data ?? null;
	const screen = vote.status === 'closed' ? 'Results' : 'Overview';
	return (
		<VoteRow
			title={vote.title}
			fact={outcomeOf(vote, result)}
			onPress={() => navigation.navigate(screen, { electionId: vote.id })}
		/>
	);
});
