import {
	hasCount,
	isUnderway,
	type Election,
	type ElectionStatus,
	type Group,
} from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElectionOnShow } from '../../api/elections/elections';
import { useResult } from '../../api/elections/results';
import { useStanding } from '../../hooks/useStanding';
import { ruleSentence } from '../../i18n/rule-text';
import { turnoutText } from '../../i18n/turnout-text';
import { Counts } from './Counts';
import { Countdown, Figures } from './Figures';
import { Options } from './Options';
import { RoomText } from './RoomText';
import { Banner, RoomVerdict } from './RoomVerdict';
import { Slide, type Phase } from './Slide';

const PHASES: Record<ElectionStatus, Phase> = {
	draft: 'joining',
	scheduled: 'joining',
	open: 'voting',
	closed: 'decided',
	cancelled: 'decided',
};

interface Props {
	readonly vote: Election;
	readonly group?: Group;
	/** How many other votes of the group are open. */
	readonly alsoOpen?: number;
}

export function VoteSlide({ vote, group, alsoOpen = 0 }: Props): ReactNode {
	const { t } = useTranslation();
	const election = useElectionOnShow(vote.id).data ?? vote;
	const { status } = useStanding(election);
	const isCounted = hasCount(status, election);
	const count = useResult(election, isCounted).data;
	// A live count is never passed off as the final one.
	const result = isCounted && count?.final === (status === 'closed') ? count : null;
	const counts = result && <Counts election={election} result={result} />;

	function content(): ReactNode {
		if (status === 'cancelled') {
			return <Banner tone="muted" icon="ban" headline={t('status.cancelled')} />;
		}
		if (status === 'open') {
			return (
				<>
					<Figures election={election} />
					{counts ?? <Options election={election} />}
				</>
			);
		}
		if (status !== 'closed') return <Countdown election={election} isOpen={false} />;
		return (
			<>
				{(result ?? election.withdrawal) ? (
					<RoomVerdict election={election} result={result} />
				) : (
					<Banner tone="primary" icon="calculator" headline={t('results.countingTitle')} />
				)}
				{counts}
				<RoomText bold size={[28, 18]}>
					{turnoutText(election.turnout)}
				</RoomText>
			</>
		);
	}

	const caption = [
		group?.name,
		t(`room.phase.${PHASES[status]}`),
		alsoOpen > 0 && t('room.alsoOpen', { count: alsoOpen }),
	];
	// The figures and the verdict speak of the quorum, and a slide has one line to spare.
	const rule = ruleSentence({ ...election, rules: { ...election.rules, quorum: null } });
	const isCalledOff = status === 'cancelled' || election.withdrawal !== null;
	const ownDoor = isUnderway(status) ? { ...election, admitted: election.turnout.admitted } : null;
	return (
		<Slide
			phase={PHASES[status]}
			caption={caption.filter(Boolean).join(' · ')}
			title={election.title}
			rule={isCalledOff ? undefined : t('rule.labelled', { rule })}
			door={group ?? ownDoor}
		>
			{content()}
		</Slide>
	);
}
