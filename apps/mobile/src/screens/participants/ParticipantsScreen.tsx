import {
	isUnderway,
	PARTICIPANT_STATES,
	type Election,
	type ParticipantState,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParticipants } from '../../api/participants';
import { ElectionScreen } from '../../components/election/ElectionScreen';
import { EmptyState } from '../../components/layout/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Card } from '../../components/ui/Card';
import { Fact } from '../../components/ui/Fact';
import { Segments } from '../../components/ui/Segments';
import { useStanding } from '../../hooks/useStanding';
import type { ScreenProps } from '../../routes';
import { ReviewCard } from './ReviewCard';

function ParticipantList({
	election,
	state,
}: {
	readonly election: Election;
	readonly state: ParticipantState;
}): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	const list = useParticipants(election.id, state);
	return (
		<PagedList
			list={list}
			shape="rows"
			empty={
				<EmptyState
					icon="users"
					title={t(`participants.empty.${state}.title`)}
					text={t(`participants.empty.${state}.text`)}
				/>
			}
			row={(participant, hasLeft) =>
				election.requireReview ? (
					<ReviewCard
						electionId={election.id}
						participant={participant}
						canDecide={isUnderway(status)}
						hasLeft={hasLeft}
					/>
				) : (
					<Card>
						<Fact large icon="user" text={participant.displayName} />
					</Card>
				)
			}
		/>
	);
}

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>): ReactNode {
	const { t } = useTranslation();
	const [state, setState] = useState<ParticipantState>('awaiting_review');
	return (
		<ElectionScreen title={t('participants.title')} electionId={route.params.electionId}>
			{(election) => (
				<>
					{election.requireReview && (
						<Segments
							values={PARTICIPANT_STATES}
							selected={state}
							labelOf={(value) => t(`participants.tab.${value}`)}
							onSelect={setState}
						/>
					)}
					<ParticipantList
						key={state}
						election={election}
						state={election.requireReview ? state : 'admitted'}
					/>
				</>
			)}
		</ElectionScreen>
	);
}
