import { maxChoices, type BallotContent } from '@quorate/core';
import { t } from 'i18next';

export function ballotInstruction(content: BallotContent): string {
	const max = maxChoices(content);
	if (content.type === 'ranked') return t('ballot.rank');
	if (content.type === 'open') return t('ballot.pickPeople', { count: max });
	return max === 1 ? t('ballot.pickOne') : t('ballot.pickUpTo', { max });
}
