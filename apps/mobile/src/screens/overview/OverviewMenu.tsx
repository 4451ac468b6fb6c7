import { hasCount } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WITHDRAWN_LOOK } from '../../components/election/ElectionLabels';
import { Menu } from '../../components/ui/Menu';
import { useShare } from '../../hooks/useShare';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { reportText } from '../../i18n/report-text';
import { useStack } from '../../routes';
import { yetToVote } from './chair/RemindSheet';
import type { ActionsProps } from './NextStepBar';

export function OverviewMenu({ election, standing, followUp, ask }: ActionsProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { status, isInsider } = standing;
	const { canManage } = election;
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
				canManage &&
					status === 'open' &&
					yetToVote(election.turnout) > 0 && {
						icon: 'bell',
						label: t('chair.remind.action'),
						onPress: () => ask('remind'),
					},
				canManage &&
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
				canManage && status !== 'draft' && followUp.next,
				canManage && {
					icon: 'copy',
					label: t('overview.duplicate'),
					onPress: () =>
						navigation.navigate('Editor', { form: `duplicate:${election.id}`, start: election }),
				},
				canManage &&
					isUpcoming && {
						icon: 'ban',
						destructive: true,
						label: t('chair.cancel.action'),
						onPress: () => ask('cancel'),
					},
				canManage &&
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
