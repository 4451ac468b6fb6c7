import type { Group } from '@quorate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditGroup } from '../../api/groups/group-settings';
import { useJoin } from '../../api/rolls/join';
import { ScreenBody } from '../../components/layout/Screen';
import { Caption, Heading } from '../../components/ui/AppText';
import { FailureCallout } from '../../components/ui/Callout';
import { Menu } from '../../components/ui/Menu';
import { useFlash } from '../../hooks/useFlash';
import { useStack, type ScreenProps } from '../../routes';
import { useLook } from '../../theme/useLook';
import { AdmissionRules } from './GroupFields';
import { GroupFrame } from './GroupFrame';
import { CloseGroupSheet, NewCodeSheet, RenameGroupSheet } from './GroupSheets';
import { LeaveGroupSheet } from './LeaveGroupSheet';

const SHEETS = {
	rename: RenameGroupSheet,
	newCode: NewCodeSheet,
	leave: LeaveGroupSheet,
	close: CloseGroupSheet,
};

function Admission({ group }: { readonly group: Group }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { mutate, variables, isPending, error } = useEditGroup(group.id);
	const wanted = { ...group, ...variables };
	const isSaved =
		wanted.listedOnly === group.listedOnly && wanted.requireReview === group.requireReview;
	return (
		<>
			<AdmissionRules rules={isPending ? wanted : group} onChange={mutate} />
			<FailureCallout error={!isSaved && error} />
			<Caption style={tw`mb-3`}>{t('groupSettings.rulesNote')}</Caption>
		</>
	);
}

function Settings({ group }: { readonly group: Group }): ReactNode {
	const { t } = useTranslation();
	const navigation = useStack();
	const flash = useFlash();
	const join = useJoin();
	const [asking, ask] = useState<keyof typeof SHEETS | null>(null);
	const { id: groupId, me, inviteCode } = group;
	const AskedSheet = asking && SHEETS[asking];
	const asks = (sheet: keyof typeof SHEETS): { label: string; onPress: () => void } => ({
		label: t(`groupSettings.${sheet}.action`),
		onPress: () => ask(sheet),
	});

	const hasSettings = group.canManage && !group.closedAt;
	useEffect(() => {
		if (!hasSettings) navigation.popTo('Group', { groupId });
	}, [hasSettings, navigation, groupId]);

	return (
		<ScreenBody>
			<Heading size="title">{group.name}</Heading>
			<Menu
				items={[
					{ icon: 'pen', ...asks('rename') },
					{ icon: 'arrows-rotate', ...asks('newCode') },
					!me &&
						inviteCode !== null && {
							icon: 'user-check',
							label: t('overview.joinAsVoter'),
							onPress: () =>
								join.mutate(inviteCode, { onSuccess: () => flash(t('groupSettings.joined')) }),
						},
				]}
			/>
			<FailureCallout error={!me && join.error} />
			<Admission group={group} />
			<Menu
				items={[
					{ icon: 'right-from-bracket', destructive: true, ...asks('leave') },
					{ icon: 'lock', destructive: true, ...asks('close') },
				]}
			/>
			{AskedSheet && <AskedSheet group={group} onDismiss={() => ask(null)} />}
		</ScreenBody>
	);
}

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactNode {
	const { t } = useTranslation();
	return (
		<GroupFrame title={t('groupSettings.title')} groupId={route.params.groupId}>
			{(group) => <Settings group={group} />}
		</GroupFrame>
	);
}
