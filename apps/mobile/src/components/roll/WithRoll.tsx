import { isUnderway, type Election, type Group } from '@quorate/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useElection } from '../../api/elections/elections';
import { useGroup } from '../../api/groups/groups';
import { useStanding } from '../../hooks/useStanding';
import type { OfRoll } from '../../routes';
import type { RollKey } from '../../session/paths';
import { PendingContent } from '../layout/PendingContent';
import { ScreenBody } from '../layout/Screen';

type SharedField =
	| 'inviteCode'
	| 'inviteLink'
	| 'listedOnly'
	| 'requireReview'
	| 'canManage'
	| 'awaitingReview'
	| 'notJoined';

/** What an election and a group have in common. */
export interface Roll extends RollKey, Pick<Group, SharedField> {
	readonly title: string;
	/** People can join only while it is under way. */
	readonly phase: 'draft' | 'underway' | 'over';
	/** Set on an election whose group decides who may vote. */
	readonly group: Election['group'];
}

interface Props<Of> {
	readonly of: Of;
	readonly children: (roll: Roll) => ReactNode;
}

const pending = (query: UseQueryResult): ReactNode => (
	<ScreenBody>
		<PendingContent query={query} shape="rows" />
	</ScreenBody>
);

function LoadedElection({ of: election, children }: Props<Election>): ReactNode {
	const { status } = useStanding(election);
	const published = isUnderway(status) ? 'underway' : 'over';
	return children({
		...election,
		kind: 'election',
		notJoined: election.turnout.notJoined,
		phase: status === 'draft' ? 'draft' : published,
	});
}

function WithElection({ of: id, children }: Props<string>): ReactNode {
	const query = useElection(id);
	return query.data ? <LoadedElection of={query.data}>{children}</LoadedElection> : pending(query);
}

function WithGroup({ of: id, children }: Props<string>): ReactNode {
	const query = useGroup(id);
	if (!query.data) return pending(query);
	const { name, closedAt } = query.data;
	return children({
		...query.data,
		kind: 'group',
		title: name,
		group: null,
		phase: closedAt ? 'over' : 'underway',
	});
}

/** Loads the election or group that a route names, and keeps it fresh. */
export function WithRoll({ of, children }: Props<OfRoll>): ReactNode {
	return 'groupId' in of ? (
		<WithGroup key={of.groupId} of={of.groupId}>
			{children}
		</WithGroup>
	) : (
		<WithElection key={of.electionId} of={of.electionId}>
			{children}
		</WithElection>
	);
}
