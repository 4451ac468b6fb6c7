import { times } from './people';

export const rollPath = (roll) => `/${'organizers' in roll ? 'groups' : 'elections'}/${roll.id}`;

export const refusalOf = async (answer) => (await answer).body.error?.code;

export const stateOnJoining = async (person, roll) => (await person.join(roll)).me.state;

export const itemsAt = async (person, path) => (await person.ok(`GET ${path}`)).items;

/** What its chair does with an election or a group. People to list are accounts, phones or entries. */
export function chairing(chair, roll) {
	const path = rollPath(roll);
	const entryFor = (who) => ({ phone: who.phone ?? who, name: who.name });
	const rowId = async (person) => (await person.ok(`GET ${path}`)).me.participantId;
	const review = (decision) => async (person, body?) =>
		chair.call(`POST /participants/${await rowId(person)}/${decision}`, body);
	const entries = (query = '') => itemsAt(chair, `${path}/invitations${query}`);
	const entryOf = async (who) =>
		(await entries()).find(({ phone }) => phone === entryFor(who).phone);
	return {
		...roll,
		chair,
		path,
		entries,
		entryOf,
		read: () => chair.ok(`GET ${path}`),
		turnout: async () => (await chair.ok(`GET ${path}`)).turnout,
		rows: (query = '') => itemsAt(chair, `${path}/participants${query}`),
		list: (people, text = false) =>
			chair.ok(`POST ${path}/list`, { people: people.map(entryFor), text }),
		unlist: async (who) => chair.call(`DELETE /invitations/${(await entryOf(who)).id}`),
		totals: async () => (await chair.ok(`GET ${path}/invitations`)).totals,
		admit: review('admit'),
		reject: review('reject'),
		promote: async (person) =>
			chair.call(`POST ${path}/organizers`, { participantId: await rowId(person) }),
	};
}

/** An election outside any group, published by a new chair. */
export async function newElection(server, fields = {}) {
	const chair = await server.member('Chair');
	return chairing(chair, await chair.publish(server.electionInput(fields)));
}

/** A group with a new chair, and members who were listed and have joined. */
export async function newGroup(server, fields = {}, memberCount = 0) {
	const chair = await server.member('Chair');
	const group = chairing(chair, await chair.ok('POST /groups', { name: 'Garden club', ...fields }));
	const members = await times(memberCount, (index) => server.member(`Member ${index + 1}`));
	if (memberCount > 0) await group.list(members);
	for (const member of members) await member.join(group);
	const input = (more) => server.electionInput({ groupId: group.id, ...more });
	return {
		...group,
		members,
		draft: async (more = {}) => chairing(chair, await chair.ok('POST /elections', input(more))),
		publish: async (more = {}) => chairing(chair, await chair.publish(input(more))),
	};
}

export async function deleteAndReturn(server, person) {
	await person.ok('DELETE /me');
	return server.member('Back again', person.phone);
}
