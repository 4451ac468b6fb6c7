import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordSharedLink } from '../../api/rolls/invitations';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { WithRoll, type Roll } from '../../components/roll/WithRoll';
import { Callout } from '../../components/ui/Callout';
import { Menu } from '../../components/ui/Menu';
import { Segments } from '../../components/ui/Segments';
import type { InviteTab, ScreenProps } from '../../routes';
import { AddPeople } from './AddPeople';
import { InvitationList } from './InvitationList';
import { ShareCard } from './ShareCard';
import { useAddingPeople } from './useAddingPeople';

const TABS: Record<Roll['phase'], readonly [InviteTab, ...InviteTab[]]> = {
	draft: ['add', 'list'],
	underway: ['share', 'add', 'list'],
	over: ['list'],
};

interface Props {
	readonly roll: Roll;
	readonly firstTab: InviteTab | undefined;
}

function admissionOf({ requireReview, listedOnly }: Roll): 'review' | 'listed' | 'anyone' {
	if (requireReview) return 'review';
	return listedOnly ? 'listed' : 'anyone';
}

function OrganizerInvites({ roll, firstTab }: Props): ReactNode {
	const { t } = useTranslation();
	const [chosen, setChosen] = useState(firstTab);
	const adding = useAddingPeople(roll, () => setChosen('list'));
	const recordLink = useRecordSharedLink(roll);
	const tabs = TABS[roll.phase];
	const tab = chosen && tabs.includes(chosen) ? chosen : tabs[0];
	return (
		<>
			{tabs.length > 1 && (
				<Segments
					values={tabs}
					selected={tab}
					labelOf={(value) => t(`invitations.tab.${value}`)}
					onSelect={setChosen}
				/>
			)}
			{tab === 'share' && (
				<ScreenBody>
					<ShareCard roll={roll} onShared={recordLink.mutate} />
					<Callout icon="door-open" text={t(`invitations.admission.${admissionOf(roll)}`)} />
					<Menu
						items={[
							{
								icon: 'comment-sms',
								label: t('invitations.bySms'),
								onPress: () => setChosen('add'),
							},
						]}
					/>
				</ScreenBody>
			)}
			{tab === 'add' && <AddPeople roll={roll} adding={adding} />}
			{tab === 'list' && (
				<InvitationList roll={roll} outcome={adding.outcome} onAdd={() => setChosen('add')} />
			)}
		</>
	);
}

function Invites({ roll, firstTab }: Props): ReactNode {
	const { t } = useTranslation();
	if (!roll.canManage) {
		return (
			<ScreenBody>
				{roll.inviteCode ? <ShareCard roll={roll} /> : <Callout text={t('invitations.noCode')} />}
			</ScreenBody>
		);
	}
	if (!roll.group) return <OrganizerInvites roll={roll} firstTab={firstTab} />;
	return (
		<WithRoll of={{ groupId: roll.group.id }}>
			{(group) => <Invites roll={group} firstTab={firstTab} />}
		</WithRoll>
	);
}

export function InvitationsScreen({ route: { params } }: ScreenProps<'Invitations'>): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={t('invitations.title')}>
			<WithRoll of={params}>{(roll) => <Invites roll={roll} firstTab={params.tab} />}</WithRoll>
		</Screen>
	);
}
