import { nameClaim, numberedName, searchKey } from '@quorate/core';
import type { ParticipantName } from '../../store/participants';
import type { Transaction } from '../../store/store';

export const NO_NAME: ParticipantName = {
	displayName: null,
	searchName: null,
	nameKey: null,
	nameNumber: null,
};

/** Gives each of these people a name that nobody else on the roll has, by numbering repeats. */
export async function withUniqueNames<Person extends { readonly name: string }>(
	tx: Transaction,
	rollId: string,
	people: readonly Person[],
): Promise<[Person, ParticipantName][]> {
	const claims = people.map((person) => ({ person, ...nameClaim(person.name) }));
	const stored = await tx.participants.nameNumbers(rollId, claims);
	const givenByKey = new Map<string, number[]>();
	return claims.map(({ person, key, number }, index) => {
		const { highest = 0, taken = false } = stored[index] ?? {};
		const given = givenByKey.get(key) ?? [];
		const nameNumber = taken || given.includes(number) ? Math.max(highest, ...given) + 1 : number;
		givenByKey.set(key, [...given, nameNumber]);
		const displayName = numberedName(person.name, nameNumber);
		return [person, { displayName, searchName: searchKey(displayName), nameKey: key, nameNumber }];
	});
}
