import { maxChoices, type Election } from '@quorate/core';
import { t } from 'i18next';

/** An option, or a person in open voting. */
export interface BallotEntry {
	readonly id: string;
	readonly label: string;
}

/** What a ballot shows, which an unsaved form can supply as well as an election. */
export interface BallotContent extends Pick<
	Election,
	'title' | 'description' | 'type' | 'maxSelections' | 'votesPerVoter' | 'resultVisibility'
> {
	readonly options: readonly BallotEntry[];
}

export function ballotInstruction(content: BallotContent): string {
	const max = maxChoices(content);
	if (content.type === 'ranked') return t('ballot.rank');
	if (content.type === 'open') return t('ballot.pickPeople', { count: max });
	return max === 1 ? t('ballot.pickOne') : t('ballot.pickUpTo', { max });
}
