import type { Election, Group, Joinable } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ElectionSummary } from '../../components/election/ElectionSummary';
import { GroupFacts } from '../../components/roll/GroupFacts';
import { AppText, Heading } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Pill } from '../../components/ui/Pill';
import { useStanding } from '../../hooks/useStanding';
import { useLook } from '../../theme/useLook';

function ElectionFacts({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	return (
		<>
			<ElectionSummary election={election} status={status} />
			<Fact icon="gavel" text={t('summary.organizer', { name: election.organizerName })} />
		</>
	);
}

function GroupPreview({ group }: { readonly group: Group }): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<Pill tone="primary" icon="people-group" label={t('join.group.label')} />
			<Heading>{group.name}</Heading>
			<GroupFacts group={group} />
			<Fact icon="check-to-slot" text={t('join.group.note')} />
		</>
	);
}

/** What the organizer will see of the person who accepts, and whether they must wait. */
function Disclosure({ joinable }: { readonly joinable: Joinable }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { requireReview, listedOnly } = joinable;
	const isGroup = joinable.kind === 'group';
	return (
		<View style={tw`gap-2 rounded-xl bg-primaryTint p-4`}>
			<Fact icon="eye" color="ink" text={t(requireReview ? 'join.reviewNote' : 'join.nameNote')} />
			<Fact
				icon="list-ul"
				color="ink"
				text={t(listedOnly && !requireReview ? 'join.listedOnlyNote' : 'join.listedNote')}
			/>
			{(isGroup || joinable.type === 'open') && (
				<Fact
					icon="users"
					color="ink"
					text={t(isGroup ? 'join.group.openNote' : 'join.openNote')}
				/>
			)}
		</View>
	);
}

export function JoinPreview({ joinable }: { readonly joinable: Joinable }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { kind, me } = joinable;
	return (
		<>
			<Card style={tw`gap-2`}>
				{kind === 'group' ? (
					<GroupPreview group={joinable} />
				) : (
					<ElectionFacts election={joinable} />
				)}
			</Card>
			{me ? (
				<Callout
					tone={me.state === 'admitted' ? 'primary' : 'warning'}
					text={me.state === 'admitted' ? t(`join.${kind}.joined`) : t(`join.${me.state}`)}
				/>
			) : (
				<Disclosure joinable={joinable} />
			)}
			{kind === 'election' && joinable.description !== '' && (
				<AppText>{joinable.description}</AppText>
			)}
		</>
	);
}
