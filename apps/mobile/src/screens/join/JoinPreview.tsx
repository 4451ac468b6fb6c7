import type { Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ElectionSummary } from '../../components/election/ElectionSummary';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { useStanding } from '../../hooks/useStanding';
import { useLook } from '../../theme/useLook';

export function JoinPreview({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const { tw } = useLook();
	const { status } = useStanding(election);
	const disclosures: string[] = [t(election.requireReview ? 'join.reviewNote' : 'join.nameNote')];
	if (election.type === 'open') disclosures.push(t('join.openNote'));
	return (
		<>
			<Card style={tw`gap-2`}>
				<ElectionSummary election={election} status={status} />
				<Fact icon="gavel" text={t('summary.organizer', { name: election.organizerName })} />
			</Card>
			{election.me ? (
				<Callout text={t('join.alreadyJoined')} />
			) : (
				<Callout icon="eye" text={disclosures.join(' ')} />
			)}
			{election.description !== '' && <AppText>{election.description}</AppText>}
		</>
	);
}
