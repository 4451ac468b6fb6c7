import { ballotsNeeded, type Election } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../ui/Fact';

/** Whether an open vote has its quorum, if it needs one. */
export function QuorumFact({ rules, turnout }: Pick<Election, 'rules' | 'turnout'>): ReactNode {
	const { t } = useTranslation();
	const needed = ballotsNeeded(rules.quorum, turnout.eligible);
	if (!needed) return null;
	const count = needed - turnout.voted;
	return count > 0 ? (
		<Fact
			bold
			icon="triangle-exclamation"
			color="warning"
			text={t('summary.quorumShort', { count })}
		/>
	) : (
		<Fact bold icon="circle-check" color="primary" text={t('summary.quorumReached', { needed })} />
	);
}
