import { hasCount, isUnderway, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../api/rolls/join';
import { NextVoteButton } from '../../components/election/NextVoteButton';
import type { FollowUp } from '../../components/election/useFollowUp';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { useNextVote } from '../../hooks/useNextVote';
import type { Standing } from '../../hooks/useStanding';
import { useStack } from '../../routes';
import type { Ask } from './chair/sheets';

export interface ActionsProps {
	readonly election: Election;
	readonly standing: Standing;
	readonly followUp: FollowUp;
	/** Opens the sheet that confirms an action. */
	readonly ask: (action: Ask) => void;
}

export function NextStepBar({ election, standing, followUp, ask }: ActionsProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const join = useJoin();
	const nextVote = useNextVote(election);
	const { status, isInsider, canVote } = standing;
	const { me, inviteCode, canManage } = election;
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
		if (status === 'scheduled' && canManage) {
			return { label: t('chair.openNow.action'), onPress: () => ask('openNow') };
		}
		if (election.withdrawal && canManage) return followUp.redo;
		if (status !== 'open') return null;
		if (canManage) return { label: t('chair.close.action'), onPress: () => ask('close') };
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
