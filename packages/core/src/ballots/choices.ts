import { check, type Checked, type Problem } from '../api/problems';
import type { Election, ElectionType } from '../elections/types';
import { BallotChoicesSchema, type Choice } from './types';

export interface BallotRules extends Pick<Election, 'type' | 'maxSelections' | 'votesPerVoter'> {
	readonly options: readonly { readonly id: string }[];
}

/** The most choices that one ballot may hold. The fewest is always one. */
export function maxChoices(rules: BallotRules): number {
	switch (rules.type) {
		case 'single':
			return 1;
		case 'multiple':
			return rules.maxSelections ?? 1;
		case 'ranked':
			return rules.options.length;
		case 'open':
			return rules.votesPerVoter ?? 1;
	}
}

/** The API's form of picked options or people, given in order of preference. */
export function toChoices(type: ElectionType, ids: readonly string[]): Choice[] {
	return ids.map((id, index) => {
		if (type === 'open') return { targetUserId: id };
		return type === 'ranked' ? { optionId: id, rank: index + 1 } : { optionId: id };
	});
}

const refuse = (path: string, problem: Problem): Checked<never> => ({
	ok: false,
	problems: { [path]: problem },
});

/**
 * The ids that a ballot's body picks, in order of preference when ranked. In open voting they are
 * user ids, and the caller must still confirm that each is an admitted participant.
 */
export function checkChoices(
	rules: BallotRules,
	body: unknown,
	voterId: string,
): Checked<string[]> {
	const parsed = check(BallotChoicesSchema, body);
	if (!parsed.ok) return parsed;
	const { choices } = parsed.value;
	if (choices.length === 0) return refuse('choices', 'choicesFew');
	if (choices.length > maxChoices(rules)) return refuse('choices', 'choicesMany');

	const picksPeople = rules.type === 'open';
	const [field, otherField] = picksPeople
		? (['targetUserId', 'optionId'] as const)
		: (['optionId', 'targetUserId'] as const);
	const ids = new Array<string>(choices.length).fill('');
	for (const [index, choice] of choices.entries()) {
		const path = `choices.${index}`;
		const id = choice[field];
		if (choice[otherField]) return refuse(`${path}.${otherField}`, 'notForType');
		if (!id) return refuse(`${path}.${field}`, 'required');
		if (picksPeople && id === voterId) return refuse(`${path}.${field}`, 'choiceSelf');
		if (!picksPeople && !rules.options.some((option) => option.id === id)) {
			return refuse(`${path}.${field}`, 'choiceUnknown');
		}
		if (ids.includes(id)) return refuse(`${path}.${field}`, 'choiceRepeated');
		if (rules.type !== 'ranked' && typeof choice.rank === 'number') {
			return refuse(`${path}.rank`, 'notForType');
		}
		const place = rules.type === 'ranked' ? (choice.rank ?? 0) - 1 : index;
		if (ids[place] !== '') return refuse(`${path}.rank`, 'ranksBroken');
		ids[place] = id;
	}
	return { ok: true, value: ids };
}
