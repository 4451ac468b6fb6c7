import {
	codePointCount,
	DEFAULT_RULES,
	findRunoff,
	LIMITS,
	runoffAfter,
	type Election,
} from '@quorate/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResult } from '../../api/elections/results';
import { useGroupVotes } from '../../api/groups/group-votes';
import { useFlash } from '../../hooks/useFlash';
import { useStack } from '../../routes';
import type { IconName } from '../ui/Icon';
import { SamePeopleSheet, type NamedGroup } from './SamePeopleSheet';

interface Plan {
	readonly kind: 'next' | 'redo' | 'runoff';
	readonly start: Partial<Election>;
}

interface Action {
	readonly icon: IconName;
	readonly label: string;
	readonly onPress: () => void;
}

export interface FollowUp {
	readonly next: Action;
	readonly redo: Action;
	/** Starts one, or leads to the one that there is. False unless the verdict calls for one. */
	readonly runoff: Action | false;
	/** For the screen to render. */
	readonly sheet: ReactNode;
}

/** An organizer's ways to put another vote to the same people, who become a group if they are none. */
export function useFollowUp(election: Election): FollowUp {
	const { t } = useTranslation();
	const navigation = useStack();
	const flash = useFlash();
	const [waiting, setWaiting] = useState<Plan | null>(null);
	const { id, status, canManage, withdrawal, opensAt, closesAt, rules } = election;
	const result = useResult(election, canManage && status === 'closed' && !withdrawal).data;
	const runoff = canManage && result ? runoffAfter(election, result) : null;
	const votes = useGroupVotes(runoff ? election.group?.id : undefined).items;

	function openForm({ kind, start }: Plan, group: NamedGroup): void {
		setWaiting(null);
		if (kind === 'redo') flash(t('followUp.redoing'));
		navigation.navigate('Editor', {
			// A blank vote shares the form of the group's "New vote".
			form: kind === 'next' ? `group:${group.id}` : `${kind}:${id}`,
			start: { ...start, group },
		});
	}

	const begin = (plan: Plan) => (): void =>
		election.group ? openForm(plan, election.group) : setWaiting(plan);

	const prefixed = t('followUp.runoffTitle', { title: election.title });
	const title = codePointCount(prefixed) > LIMITS.title.max ? election.title : prefixed;
	const existing = runoff && findRunoff(election, { ...runoff, title }, votes);
	return {
		next: {
			icon: 'forward',
			label: t('followUp.next'),
			// A meeting's quorum and pace outlast each of its votes.
			onPress: begin({
				kind: 'next',
				start: { opensAt, closesAt, rules: { ...DEFAULT_RULES, quorum: rules.quorum } },
			}),
		},
		redo: {
			icon: 'rotate-right',
			label: t('followUp.redo'),
			onPress: begin({ kind: 'redo', start: election }),
		},
		runoff: runoff !== null && {
			icon: 'scale-balanced',
			label: t(existing ? 'results.goToRunoff' : 'followUp.runoff'),
			onPress: existing
				? () => navigation.push('Overview', { electionId: existing.id })
				: begin({ kind: 'runoff', start: { ...election, ...runoff, title } }),
		},
		sheet: waiting && (
			<SamePeopleSheet
				election={election}
				title={t(`samePeople.title.${waiting.kind}`)}
				onGroup={(group) => openForm(waiting, group)}
				onDismiss={() => setWaiting(null)}
			/>
		),
	};
}
