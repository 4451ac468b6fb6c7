import { expect } from './fixtures';

export const organized = async (chair) => (await chair.ok('GET /elections?tab=organizing')).items;
export const lengthOf = ({ opensAt, closesAt }) => Date.parse(closesAt) - Date.parse(opensAt);

export function expectRows(phone, labels) {
	const rows = phone.page.getByRole('textbox', { name: /^Option/ });
	return expect
		.poll(() => rows.evaluateAll((fields) => fields.map(({ value }) => value)))
		.toEqual(labels);
}

export async function newForm({ server, openPhone }, device?) {
	const chair = await server.member();
	const phone = await openPhone(chair, device);
	await phone.sees('Nothing to vote on');
	await phone.tap('Create election');
	await expect(phone.field('Title')).toBeFocused();
	await phone.page.keyboard.type('Adopt the budget');
	return { chair, phone };
}

/** The organizer's phone, on the overview of a draft. */
export async function openDraft({ server, openPhone }, fields?) {
	const chair = await server.member();
	const draft = await chair.ok('POST /elections', server.electionInput(fields));
	const phone = await openPhone(chair);
	await phone.tab('Organizing');
	await phone.openElection();
	return { chair, phone, draft, path: `/elections/${draft.id}` };
}
