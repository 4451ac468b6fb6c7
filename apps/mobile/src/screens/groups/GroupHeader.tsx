import type { Group } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../components/layout/ActionBar';
import { GroupFacts } from '../../components/roll/GroupFacts';
import { OwnAdmission } from '../../components/roll/OwnAdmission';
import { WaitingCallout } from '../../components/roll/WaitingCallout';
import { Caption, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useStack } from '../../routes';
import { useLook } from '../../theme/useLook';
import { LeaveGroupSheet } from './LeaveGroupSheet';

interface Props {
	readonly group: Group;
}

const TOOL_ICONS = {
	members: 'users',
	list: 'list-ul',
	invite: 'user-plus',
	code: 'qrcode',
	settings: 'gear',
	leave: 'right-from-bracket',
} as const satisfies Record<string, IconName>;

type Tool = keyof typeof TOOL_ICONS;

function toolsOf({ canManage, closedAt, inviteCode, me }: Group): Tool[] {
	if (canManage) return closedAt ? ['members'] : ['members', 'list', 'code', 'settings'];
	if (inviteCode) return ['invite', 'code', 'leave'];
	return me?.state === 'rejected' ? [] : ['leave'];
}

function Tools({ group }: Props): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const navigation = useStack();
	const [isLeaving, setLeaving] = useState(false);
	const tools = toolsOf(group);
	const params = { groupId: group.id };
	const uses: Record<Tool, () => void> = {
		members: () => navigation.navigate('Participants', params),
		list: () => navigation.navigate('Invitations', { ...params, tab: 'list' }),
		invite: () => navigation.navigate('Invitations', params),
		code: () => navigation.navigate('Room', params),
		settings: () => navigation.navigate('GroupSettings', params),
		leave: () => setLeaving(true),
	};
	return (
		<ButtonRow>
			{tools.map((tool) =>
				tools.length === 1 ? (
					<Button
						key={tool}
						kind="plain"
						icon={TOOL_ICONS[tool]}
						label={t(`group.${tool}`)}
						onPress={uses[tool]}
					/>
				) : (
					<Tappable
						key={tool}
						aria-label={t(`group.${tool}`)}
						onPress={uses[tool]}
						style={tw`min-w-[22%] grow items-center gap-1 rounded-xl border border-line bg-card px-1 pb-1.5 pt-2.5`}
					>
						<Icon name={TOOL_ICONS[tool]} color="primary" />
						<Caption bold color="primary">
							{t(`group.${tool}`)}
						</Caption>
					</Tappable>
				),
			)}
			{isLeaving && <LeaveGroupSheet group={group} onDismiss={() => setLeaving(false)} />}
		</ButtonRow>
	);
}

/** What keeps this person from voting in the group. */
function Obstacle({ group }: Props): ReactNode {
	const { t } = useTranslation();
	const { day } = useTimeFormat();
	const { closedAt, me } = group;
	if (me?.state === 'rejected') {
		return <OwnAdmission state={me.state} text={t('group.removedText')} />;
	}
	if (closedAt) {
		const text = t('group.closedText', { day: day(closedAt) });
		return <Callout tone="muted" icon="lock" title={t('group.closedTitle')} text={text} />;
	}
	if (me?.state === 'awaiting_review') {
		return <OwnAdmission state={me.state} text={t('group.waitingText')} />;
	}
	return null;
}

/** What waits for its organizer. */
function Chore({ group }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const { id: groupId, me, awaitingReview, admitted, notJoined } = group;
	if (awaitingReview) return <WaitingCallout of={{ groupId }} count={awaitingReview} />;
	if (admitted + notJoined > (me ? 1 : 0)) return null;
	return (
		<Callout icon="user-plus" title={t('group.addMembersTitle')} text={t('group.addMembersText')}>
			<Button
				label={t('group.addMembers')}
				onPress={() => navigation.navigate('Invitations', { groupId, tab: 'add' })}
			/>
		</Callout>
	);
}

export function GroupHeader({ group }: Props): ReactNode {
	const { tw } = useLook();
	return (
		<>
			<View style={tw`gap-2`}>
				<Heading size="title">{group.name}</Heading>
				<GroupFacts group={group} />
			</View>
			<Obstacle group={group} />
			<Tools group={group} />
			{group.canManage && !group.closedAt && <Chore group={group} />}
		</>
	);
}
