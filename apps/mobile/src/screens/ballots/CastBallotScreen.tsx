import type { Election } from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ElectionFrame } from '../../components/election/ElectionFrame';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { ScreenProps } from '../../routes';
import { ConfirmVoteSheet } from './ConfirmVoteSheet';
import { LeaveGuard } from './LeaveGuard';
import { MarkCount } from './MarkCount';
import { OptionBallot } from './OptionBallot';
import { PeopleBallot } from './PeopleBallot';
import { useMarks } from './useMarks';
import { useSubmission } from './useSubmission';

function Ballot({ election }: { readonly election: Election }): ReactNode {
	const { t } = useTranslation();
	const marks = useMarks(election);
	const submission = useSubmission(
		election,
		marks.picked.map(({ id }) => id),
	);
	const [isConfirming, setConfirming] = useState(false);
	return (
		<>
			{election.type === 'open' ? (
				<PeopleBallot election={election} marks={marks} />
			) : (
				<OptionBallot content={election} marks={marks} />
			)}
			<ActionBar
				above={
					<>
						{submission.isInDoubt && !isConfirming && (
							<Callout tone="warning" text={t('ballot.earlierTry')} />
						)}
						<MarkCount type={election.type} marks={marks} />
					</>
				}
			>
				<Button
					grow
					kind="filled"
					label={t('ballot.review')}
					disabled={marks.picked.length === 0}
					onPress={() => setConfirming(true)}
				/>
			</ActionBar>
			{isConfirming && (
				<ConfirmVoteSheet
					election={election}
					picked={marks.picked}
					submission={submission}
					onDismiss={() => setConfirming(false)}
				/>
			)}
			<LeaveGuard markCount={marks.picked.length} />
		</>
	);
}

export function CastBallotScreen({ route }: ScreenProps<'CastBallot'>): ReactNode {
	const { t } = useTranslation();
	return (
		<ElectionFrame title={t('ballot.title')} electionId={route.params.electionId}>
			{(election) => <Ballot election={election} />}
		</ElectionFrame>
	);
}
