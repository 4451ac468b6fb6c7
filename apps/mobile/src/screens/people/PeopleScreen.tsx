import {
	isUnderway,
	PARTICIPANT_STATES,
	type Election,
	type ParticipantState,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParticipants } from '../../api/participants';
import { Card } from '../../components/Card';
import { ElectionScreen } from '../../components/ElectionScreen';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import { useStanding } from '../../hooks/useStanding';
import type { ScreenProps } from '../../navigation/routes';
import { ReviewCard } from './ReviewCard';
import { useSteadyRows } from './useSteadyRows';

function PeopleList({
	election,
	state,
}: {
	readonly election: Election;
	readonly state: ParticipantState;
}): ReactNode {
	const { t } = useTranslation();
	const { status } = useStanding(election);
	const { items, query } = useParticipants(election.id, state);
	const { rows, pin } = useSteadyRows(items);
	return (
		<PagedList
			list={{ items: rows, query }}
			shape="rows"
			empty={
				<EmptyState
					icon="users"
					title={t(`people.empty.${state}.title`)}
					text={t(`people.empty.${state}.text`)}
				/>
			}
			row={(participant) =>
				election.requireReview ? (
					<ReviewCard
						electionId={election.id}
						participant={participant}
						canDecide={isUnderway(status) && participant.state === state}
						pin={pin}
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

export function PeopleScreen({ route }: ScreenProps<'People'>): ReactNode {
	const { t } = useTranslation();
	const [state, setState] = useState<ParticipantState>('awaiting_review');
	return (
		<ElectionScreen title={t('people.title')} electionId={route.params.electionId}>
			{(election) => (
				<>
					{election.requireReview && (
						<Segments
							values={PARTICIPANT_STATES}
							selected={state}
							labelOf={(value) => t(`people.tab.${value}`)}
							onSelect={setState}
						/>
					)}
					<PeopleList
						key={state}
						election={election}
						state={election.requireReview ? state : 'admitted'}
					/>
				</>
			)}
		</ElectionScreen>
	);
}
