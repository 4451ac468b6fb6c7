import type { Turnout } from '@quorate/core';
import { t } from 'i18next';

/** Such as "74 of 74 voted. 46 more are on the list." */
export function turnoutText({ voted, admitted, notJoined }: Turnout): string {
	return t('summary.turnout', { voted, admitted, count: notJoined });
}

export function quorumText(needed: number, { voted }: Turnout): string {
	return voted < needed
		? t('summary.quorumShort', { count: needed - voted })
		: t('summary.quorumReached', { needed });
}
