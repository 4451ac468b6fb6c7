import { ballotsNeeded, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { quorumText } from '../../i18n/turnout-text';
import { Fact } from '../ui/Fact';

/** Whether an open vote has its quorum, if it needs one. */
export function QuorumFact({ rules, turnout }: Pick<Election, 'rules' | 'turnout'>): ReactNode {
	const needed = ballotsNeeded(rules.quorum, turnout.eligible);
	if (!needed) return null;
	const text = quorumText(needed, turnout);
	return turnout.voted < needed ? (
		<Fact bold icon="triangle-exclamation" color="warning" text={text} />
	) : (
		<Fact bold icon="circle-check" color="primary" text={text} />
	);
}
