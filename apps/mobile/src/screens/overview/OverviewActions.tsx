import { isUnderway, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../api/join';
import { WITHDRAWN_LOOK } from '../../components/election/ElectionLabels';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { FailureCallout } from '../../components/ui/Callout';
import { Menu } from '../../components/ui/Menu';
import type { Standing } from '../../hooks/useStanding';
import { useStack } from '../../routes';
import type { Ask } from './chair/sheets';

interface Props {
	readonly election: Election;
	readonly standing: Standing;
	/** Opens the sheet that confirms an action. */
	readonly ask: (action: Ask) => void;
}

export function NextStepBar({ election, standing, ask }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const join = useJoin();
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
		if (status !== 'open') return null;
		if (isOrganizer) return { label: t('chair.close.action'), onPress: () => ask('close') };
		return me?.hasVoted
			? { label: t('summary.seeResults'), onPress: () => navigation.navigate('Results', params) }
			: null;
	}

	const [main, side] = [mainStep(), sideStep()];
	return (
		(main ?? side) && (
			<ActionBar above={!me && <FailureCallout error={join.error} />}>
				{side && <Button grow {...side} />}
				{main && <Button grow kind="filled" busy={join.isPending} {...main} />}
			</ActionBar>
		)
	);
}

export function OverviewMenu({ election, standing, ask }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { status, isOrganizer, isInsider } = standing;
	const params = { electionId: election.id };
	const isUpcoming = status === 'draft' || status === 'scheduled';
	return (
		<Menu
			items={[
				isInsider &&
					status === 'open' && {
						icon: 'chart-simple',
						label: t('results.title'),
						onPress: () => navigation.navigate('Results', params),
					},
				status === 'closed' &&
					election.me?.hasVoted === true && {
						icon: 'receipt',
						label: t('overview.viewReceipt'),
						onPress: () => navigation.navigate('Receipt', params),
					},
				isOrganizer &&
					status !== 'draft' && {
						icon: 'users',
						label: t(election.requireReview ? 'overview.reviewPeople' : 'overview.whoJoined'),
						onPress: () => navigation.navigate('Participants', params),
					},
				isUpcoming && {
					icon: 'eye',
					label: t('editor.preview'),
					onPress: () => navigation.navigate('BallotPreview', { content: election }),
				},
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
