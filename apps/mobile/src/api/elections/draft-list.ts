import type { Invitation, ListedPerson } from '@quorate/core';
import type { ApiClient } from '../../session/api-client';
import { electionPath } from '../../session/paths';
import { everyItem } from '../paged';
import { addPeople, PEOPLE_PER_REQUEST, type AddReport } from '../rolls/invitations';

/** The server took the rest of the list, and not these people. */
export class PeopleRefused extends Error {
	constructor(readonly people: AddReport['refused']) {
		super();
	}
}

export async function addAll(
	api: ApiClient,
	id: string,
	people: readonly ListedPerson[],
	onProgress: (percent: number) => void,
): Promise<void> {
	const refused: AddReport['refused'][number][] = [];
	for (let done = 0; done < people.length; done += PEOPLE_PER_REQUEST) {
		if (done > 0) onProgress((100 * done) / people.length);
		const batch = people.slice(done, done + PEOPLE_PER_REQUEST);
		const report = await addPeople(api, { kind: 'election', id }, batch, false);
		refused.push(...(report.refused ?? []));
	}
	if (refused.length > 0) throw new PeopleRefused(refused);
}

export async function removeAllBut(
	api: ApiClient,
	id: string,
	people: readonly ListedPerson[],
): Promise<void> {
	const kept = new Set(people.map(({ phone }) => phone));
	const entries = await everyItem<Invitation>(api, `${electionPath(id)}/invitations`);
	for (const entry of entries.filter(({ phone }) => phone && !kept.has(phone))) {
		await api.delete(`/invitations/${entry.id}`);
	}
}
