import type { Election } from '@quorate/core';
import { t } from 'i18next';

export type Admission = Pick<Election, 'group' | 'listedOnly' | 'requireReview'>;

/** Who can vote, in one sentence. */
export function votersText({ group, listedOnly, requireReview }: Admission): string {
	if (group) return t('voters.group', { name: group.name });
	if (requireReview) return t('voters.review');
	return t(listedOnly ? 'voters.list' : 'voters.anyone');
}
