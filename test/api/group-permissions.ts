import { randomUUID } from 'node:crypto';
import { newPhone, times } from '../support/people';
import { newGroup } from '../support/rolls';

export const GROUP_ROLES = [
	'signed out',
	'stranger',
	'listed',
	'waiting',
	'member',
	'left',
	'removed',
	'second organizer',
];

// Each role calls every route in this order, on a group of its own with review on. Its election is
// open, and was published after the two had gone.
// prettier-ignore
export const GROUP_ANSWERS = {
	'GET /groups':                           [401, 200, 200, 200, 200, 200, 200, 200],
	'POST /groups':                          [401, 201, 201, 201, 201, 201, 201, 201],
	'GET /groups/:id':                       [401, 404, 404, 200, 200, 404, 200, 200],
	'GET /groups/:id/elections':             [401, 404, 404, 403, 200, 404, 403, 200],
	'PATCH /groups/:id':                     [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /groups/:id/new-code':             [401, 404, 404, 403, 403, 404, 403, 200],
	'GET /groups/:id/participants':          [401, 404, 404, 403, 403, 404, 403, 200],
	'GET /selfies/:id':                      [401, 404, 404, 404, 404, 404, 404, 200],
	'POST /participants/:id/reject':         [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /participants/:id/admit':          [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /groups/:id/organizers':           [401, 404, 404, 403, 403, 404, 403, 200],
	'DELETE /groups/:id/organizers/:userId': [401, 404, 404, 403, 403, 404, 403, 200],
	'GET /groups/:id/invitations':           [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /groups/:id/invitations':          [401, 404, 404, 403, 403, 404, 403, 201],
	'POST /groups/:id/list':                 [401, 404, 404, 403, 403, 404, 403, 201],
	'POST /groups/:id/invitations/send':     [401, 404, 404, 403, 403, 404, 403, 202],
	'POST /invitations/:id/retry':           [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /invitations/:id/dismiss':         [401, 404, 204, 404, 404, 404, 404, 404],
	'DELETE /invitations/:id':               [401, 404, 404, 403, 403, 404, 403, 204],
	'POST /elections':                       [401, 404, 404, 403, 403, 404, 403, 201],
	'GET /elections/:id':                    [401, 404, 404, 404, 200, 404, 404, 200],
	'PATCH /elections/:id':                  [401, 404, 404, 404, 403, 404, 404, 409],
	'POST /elections/:id/open':              [401, 404, 404, 404, 403, 404, 404, 200],
	'POST /elections/:id/cancel':            [401, 404, 404, 404, 403, 404, 404, 409],
	'GET /elections/:id/candidates':         [401, 404, 404, 404, 200, 404, 404, 200],
	'POST /elections/:id/ballots':           [401, 404, 404, 404, 201, 404, 404, 201],
	'GET /elections/:id/results':            [401, 404, 404, 404, 200, 404, 404, 200],
	'GET /elections/:id/participants':       [401, 404, 404, 404, 403, 404, 404, 200],
	'GET /elections/:id/invitations':        [401, 404, 404, 404, 403, 404, 404, 200],
	'POST /elections/:id/invitations':       [401, 404, 404, 404, 403, 404, 404, 409],
	'POST /elections/:id/list':              [401, 404, 404, 404, 403, 404, 404, 409],
	'POST /elections/:id/invitations/send':  [401, 404, 404, 404, 403, 404, 404, 409],
	'POST /elections/:id/reminders':         [401, 404, 404, 404, 403, 404, 404, 202],
	'POST /elections/:id/schedule':          [401, 404, 404, 404, 403, 404, 404, 200],
	'POST /elections/:id/withdraw':          [401, 404, 404, 404, 403, 404, 404, 200],
	'POST /elections/:id/close':             [401, 404, 404, 404, 403, 404, 404, 200],
	'POST /groups/:id/close':                [401, 404, 404, 403, 403, 404, 403, 200],
	'POST /groups/:id/leave':                [401, 404, 404, 200, 200, 404, 409, 200],
};

export async function setGroupScene(server) {
	const group = await newGroup(server, { requireReview: true }, 6);
	const [waiting, applicant, ...admitted] = group.members;
	const [member, left, removed, deputy] = admitted;
	const [stranger, listed] = await times(2, () => server.member());
	await group.chair.join(group);
	for (const person of admitted) await group.admit(person);
	await left.ok(`POST ${group.path}/leave`);
	await group.reject(removed);
	await group.promote(deputy);
	server.sms.failsFor = (to) => to === listed.phone;
	await group.chair.ok(`POST ${group.path}/invitations`, {
		channel: 'sms',
		phones: [listed.phone],
	});

	const ids = {
		groups: group.id,
		elections: (await group.publish({ type: 'open', resultVisibility: 'live' })).id,
		participants: (await applicant.join(group)).me.participantId,
		organizers: applicant.id,
		invitations: (await group.entryOf(listed)).id,
		selfies: (await applicant.ok('GET /me')).selfieUrl.split('/').at(-1),
	};
	const listBodies = (roll) => ({
		[`POST ${roll}/invitations`]: { channel: 'link' },
		[`POST ${roll}/list`]: { people: [{ phone: newPhone() }] },
		[`POST ${roll}/invitations/send`]: { state: 'listed' },
	});
	return {
		callers: [server.visitor, stranger, listed, waiting, member, left, removed, deputy],
		fillIn: (route) => route.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind]}`),
		bodies: {
			...listBodies('/groups/:id'),
			...listBodies('/elections/:id'),
			'POST /groups': { name: 'Choir' },
			'PATCH /groups/:id': { name: 'Renamed' },
			'POST /groups/:id/organizers': { participantId: ids.participants },
			'POST /elections': server.electionInput({ groupId: group.id }),
			'POST /elections/:id/ballots': {
				clientBallotId: randomUUID(),
				choices: [{ targetUserId: group.chair.id }],
			},
			'POST /elections/:id/withdraw': { reason: 'A typo' },
		},
	};
}
