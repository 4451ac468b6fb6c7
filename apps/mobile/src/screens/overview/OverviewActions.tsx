import { hasCount, isUnderway, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../api/join';
import { WITHDRAWN_LOOK } from '../../components/election/ElectionLabels';
import type { FollowUp } from '../../components/election/useFollowUp';
import { NextVoteButton } from '../../components/election/NextVoteButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Menu } from '../../components/ui/Menu';
import { useShare } from '../../hooks/useShare';
import { useNextVote } from '../../hooks/useNextVote';
import type { Standing } from '../../hooks/useStanding';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { reportText } from '../../i18n/report-text';
import { useStack } from '../../routes';
import { yetToVote } from './chair/RemindSheet';
import type { Ask } from './chair/sheets';

interface Props {
	readonly election: Election;
	readonly standing: Standing;
	readonly followUp: FollowUp;
	/** Opens the sheet that confirms an action. */
	readonly ask: (action: Ask) => void;
}

export function NextStepBar({ election, standing, followUp, ask }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const join = useJoin();
	const nextVote = useNextVote(election);
	const { status, isOrganizer, isInsider, canVote } = standing;
	const { me, inviteCode } = election;
	const params = { electionId: election.id };

	type Step = { label: string; onPress: () => void } | null;

	function mainStep(): Step {
		if (status === 'draft') return { label: t('publish.action'), onPress: () => ask('publish') };
		if (canVote) {
			return {
				label: t('summary.voteNow'),
				onPress: () => navigation.navigate('CastBallot', params),
			};
		}
		if (status === 'closed' && !hasCount(status, election)) return null;
		if (status === 'closed' && isInsider) {
			return {
				label: t('summary.seeResults'),
				onPress: () => navigation.navigate('Results', params),
			};
		}
		if (me?.hasVoted) {
			return {
				label: t('overview.viewReceipt'),
				onPress: () => navigation.navigate('Receipt', params),
			};
		}
		if (isUnderway(status) && !me && inviteCode) {
			return { label: t('overview.joinAsVoter'), onPress: () => join.mutate(inviteCode) };
		}
		return null;
	}

	function sideStep(): Step {
		if (status === 'draft') {
			return {
				label: t('overview.edit'),
				onPress: () =>
					navigation.navigate('Editor', { form: `edit:${election.id}`, draft: election }),
			};
		}
		if (status === 'scheduled' && isOrganizer) {
			return { label: t('chair.openNow.action'), onPress: () => ask('openNow') };
		}
		if (election.withdrawal && isOrganizer) return followUp.redo;
		if (status !== 'open') return null;
		if (isOrganizer) return { label: t('chair.close.action'), onPress: () => ask('close') };
		return me?.hasVoted && isInsider
			? { label: t('summary.seeResults'), onPress: () => navigation.navigate('Results', params) }
			: null;
	}

	const [main, side] = [mainStep(), sideStep()];
	const onward = (status === 'closed' || me?.hasVoted) && nextVote && (
		<NextVoteButton vote={nextVote} />
	);
	return (
		(main ?? side) && (
			<ActionBar above={onward || (!me && <FailureCallout error={join.error} />)}>
				{side && <Button grow {...side} />}
				{main && (
					<Button grow kind={onward ? 'outline' : 'filled'} busy={join.isPending} {...main} />
				)}
			</ActionBar>
		)
	);
}

export function OverviewMenu({ election, standing, followUp, ask }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { status, isOrganizer, isInsider } = standing;
	const params = { electionId: election.id };
	const format = useTimeFormat();
	const share = useShare(() => reportText(election, null, format));
	const isUpcoming = status === 'draft' || status === 'scheduled';
	return (
		<Menu
			items={[
				followUp.runoff,
				isInsider &&
					status === 'open' && {
						icon: 'chart-simple',
						label: t('results.title'),
						onPress: () => navigation.navigate('Results', params),
					},
				isInsider &&
					status === 'closed' &&
					!hasCount(status, election) && {
						icon: 'share-nodes',
						label: t('report.share'),
						onPress: share.onPress,
					},
				status === 'closed' &&
					election.me?.hasVoted === true && {
						icon: 'receipt',
						label: t('overview.viewReceipt'),
						onPress: () => navigation.navigate('Receipt', params),
					},
				isOrganizer &&
					status === 'open' &&
					yetToVote(election.turnout) > 0 && {
						icon: 'bell',
						label: t('chair.remind.action'),
						onPress: () => ask('remind'),
					},
				isOrganizer &&
					status !== 'draft' && {
						icon: 'users',
						label: t(election.requireReview ? 'overview.reviewPeople' : 'overview.whoJoined'),
						onPress: () => navigation.navigate('Participants', params),
					},
				status === 'draft' &&
					!election.group &&
					(election.listedOnly || election.turnout.notJoined > 0) && {
						icon: 'address-book',
						label: t('overview.list', { count: election.turnout.notJoined }),
						onPress: () => navigation.navigate('Invitations', { ...params, tab: 'list' }),
					},
				isUpcoming && {
					icon: 'eye',
					label: t('editor.preview'),
					onPress: () => navigation.navigate('BallotPreview', { content: election }),
				},
				isOrganizer && status !== 'draft' && followUp.next,
				isOrganizer && {
					icon: 'copy',
					label: t('overview.duplicate'),
					onPress: () =>
						navigation.navigate('Editor', { form: `duplicate:${election.id}`, start: election }),
				},
				isOrganizer &&
					isUpcoming && {
						icon: 'ban',
						destructive: true,
						label: t('chair.cancel.action'),
						onPress: () => ask('cancel'),
					},
				isOrganizer &&
					status === 'open' && {
						icon: WITHDRAWN_LOOK.icon,
						destructive: true,
						label: t('chair.withdraw.action'),
						onPress: () => ask('withdraw'),
					},
			]}
		/>
	);
}
