import {
	hasSelfie,
	HOME_TABS,
	type Election,
	type HomeTab,
	type PendingInvitation,
} from '@quorate/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useElectionList } from '../../api/elections/home-lists';
import { usePendingInvitations } from '../../api/rolls/pending-invitations';
import { ElectionTile, UnlistedElectionTile } from '../../components/election/ElectionTile';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { IconName } from '../../components/ui/Icon';
import { Segments } from '../../components/ui/Segments';
import { useStack, type TabProps } from '../../routes';
import { InvitationTile } from './InvitationTile';
import { UnsavedForms, useUnsavedForms } from './UnsavedForms';

const EMPTY_ICONS: Record<HomeTab, IconName> = {
	to_vote: 'check-to-slot',
	organizing: 'gavel',
	finished: 'chart-simple',
};

function tileOf(item: Election | PendingInvitation, hasLeft: boolean): ReactElement {
	if (!('status' in item)) return <InvitationTile invitation={item} isPending={!hasLeft} />;
	return hasLeft ? <UnlistedElectionTile election={item} /> : <ElectionTile election={item} />;
}

export function MyElectionsScreen({ navigation, route }: TabProps<'Home'>): ReactNode {
	const { t } = useTranslation();
	const stack = useStack();
	const tab = route.params?.tab ?? 'to_vote';
	const { items: elections, query } = useElectionList(tab);
	const { items: invitations, query: asked } = usePendingInvitations(tab === 'to_vote');
	// Those of the first load go on top, also when the elections were quicker.
	const [startsInvited, setStartsInvited] = useState<boolean>();
	if (startsInvited === undefined && asked.isFetchedAfterMount) {
		setStartsInvited(invitations.length > 0);
	}
	const items = useMemo(
		() => (tab === 'to_vote' ? [...invitations, ...elections] : elections),
		[tab, invitations, elections],
	);
	const forms = useUnsavedForms();
	const isBlocked = !hasSelfie(useMe().identityStatus);

	const create = {
		kind: 'filled',
		label: t('home.create'),
		onPress: () => stack.navigate(isBlocked ? 'Selfie' : 'Editor'),
	} as const;
	const enterCode = { label: t('home.enterCode'), onPress: () => stack.navigate('Join') };
	const blockedNotice = (
		<Callout tone="warning" icon="lock" title={t('selfie.blockedTitle')} text={t('selfie.blocked')}>
			<Button icon="camera" label={t('selfie.add')} onPress={() => stack.navigate('Selfie')} />
		</Callout>
	);
	const unsavedForms =
		tab === 'organizing' && forms.length > 0 ? <UnsavedForms forms={forms} /> : null;

	return (
		<Screen top="banner" title={t('app.name')}>
			<Segments
				values={HOME_TABS}
				selected={tab}
				labelOf={(value) => t(`home.tab.${value}`)}
				onSelect={(value) => navigation.setParams({ tab: value })}
			/>
			<PagedList<Election | PendingInvitation>
				key={tab}
				list={{ items, query }}
				shape="cards"
				filter={startsInvited ? 'invited' : undefined}
				row={tileOf}
				header={isBlocked ? blockedNotice : unsavedForms}
				empty={
					unsavedForms ? (
						<></>
					) : (
						<EmptyState
							icon={EMPTY_ICONS[tab]}
							title={t(`home.empty.${tab}.title`)}
							text={t(`home.empty.${tab}.text`)}
						>
							{!isBlocked && (
								<>
									<Button {...create} />
									<Button {...enterCode} />
								</>
							)}
						</EmptyState>
					)
				}
				// The blocked notice would push the empty state's buttons off a small screen.
				actions={(isEmpty) =>
					(isBlocked || !isEmpty || unsavedForms) && (
						<>
							<Button grow {...enterCode} />
							<Button grow {...create} />
						</>
					)
				}
			/>
		</Screen>
	);
}
