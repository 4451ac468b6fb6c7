import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createApp } from '../../apps/server/src/app';
import { portraitJpeg, selfieForm } from '../../dev/samples/api-client';
import { newPhone } from '../support/people';
import { GROUP_ANSWERS, GROUP_ROLES, setGroupScene } from './group-permissions';
import { serverForFile } from './suite';

const server = await serverForFile();

const ROLES = [
	'signed out',
	'no selfie',
	'stranger',
	'awaiting review',
	'rejected',
	'voter',
	'organizer',
];

// Each role calls every route in this order, on an open election of its own with review on.
// prettier-ignore
const ANSWERS = {
	'GET /health':                      [200, 200, 200, 200, 200, 200, 200],
	'GET /.well-known/assetlinks.json': [404, 404, 404, 404, 404, 404, 404],
	'GET /.well-known/apple-app-site-association': [404, 404, 404, 404, 404, 404, 404],
	'GET /':                            [200, 200, 200, 200, 200, 200, 200],
	'GET /i/:code':                     [200, 200, 200, 200, 200, 200, 200],
	'POST /auth/phone':                 [204, 204, 204, 204, 204, 204, 204],
	'POST /auth/verify':                [400, 400, 400, 400, 400, 400, 400],
	'POST /auth/refresh':               [401, 401, 401, 401, 401, 401, 401],
	'GET /me':                          [401, 200, 200, 200, 200, 200, 200],
	'PATCH /me':                        [401, 200, 200, 200, 200, 200, 200],
	'GET /selfies/:id':                 [401, 404, 404, 404, 404, 404, 200],
	'POST /changes':                    [401, 200, 200, 200, 200, 200, 200],
	'GET /alerts':                      [401, 200, 200, 200, 200, 200, 200],
	'POST /alerts/:id/read':            [401, 404, 404, 404, 404, 404, 204],
	'GET /elections':                   [401, 200, 200, 200, 200, 200, 200],
	'POST /elections':                  [401, 403, 201, 201, 201, 201, 201],
	'GET /elections/:id':               [401, 404, 404, 200, 200, 200, 200],
	'PATCH /elections/:id':             [401, 404, 404, 403, 403, 403, 409],
	'POST /elections/:id/open':         [401, 404, 404, 403, 403, 403, 200],
	'POST /elections/:id/cancel':       [401, 404, 404, 403, 403, 403, 409],
	'GET /elections/:id/candidates':    [401, 404, 404, 403, 403, 200, 200],
	'POST /elections/:id/ballots':      [401, 404, 404, 403, 403, 201, 404],
	'GET /elections/:id/results':       [401, 404, 404, 403, 403, 200, 200],
	'GET /elections/:id/participants':  [401, 404, 404, 403, 403, 403, 200],
	'POST /participants/:id/reject':    [401, 404, 404, 403, 403, 403, 200],
	'POST /participants/:id/admit':     [401, 404, 404, 403, 403, 403, 200],
	'GET /elections/:id/invitations':   [401, 404, 404, 403, 403, 403, 200],
	'POST /elections/:id/invitations':  [401, 404, 404, 403, 403, 403, 201],
	'POST /invitations/:id/retry':      [401, 404, 404, 403, 403, 403, 200],
	'POST /elections/:id/list':         [401, 404, 404, 403, 403, 403, 201],
	'POST /elections/:id/invitations/send': [401, 404, 404, 403, 403, 403, 202],
	'POST /elections/:id/reminders':    [401, 404, 404, 403, 403, 403, 202],
	'GET /invitations':                 [401, 200, 200, 200, 200, 200, 200],
	'POST /invitations/:id/dismiss':    [401, 404, 404, 404, 404, 404, 404],
	'DELETE /invitations/:id':          [401, 404, 404, 403, 403, 403, 204],
	'POST /alerts/read':                [401, 204, 204, 204, 204, 204, 204],
	'POST /elections/:id/schedule':     [401, 404, 404, 403, 403, 403, 200],
	'POST /elections/:id/withdraw':     [401, 404, 404, 403, 403, 403, 200],
	'POST /elections/:id/close':        [401, 404, 404, 403, 403, 403, 200],
	'GET /join/:code':                  [401, 200, 200, 200, 200, 200, 410],
	'POST /join':                       [401, 403, 200, 200, 200, 200, 410],
	'POST /me/selfie':                  [401, 200, 200, 200, 200, 200, 200],
	'POST /auth/sign-out':              [401, 204, 204, 204, 204, 204, 204],
	'DELETE /me':                       [401, 204, 204, 204, 204, 204, 204],
};

async function setScene() {
	const { chair, voters, participantIds, election, path } = await server.meeting(5, {
		type: 'open',
		requireReview: true,
		resultVisibility: 'live',
	});
	const [waiting, rejected, voter, candidate, applicant] = voters;
	await chair.ok(`POST /participants/${participantIds[1]}/reject`);
	for (const id of participantIds.slice(2, 4)) await chair.ok(`POST /participants/${id}/admit`);
	const unreachable = newPhone();
	server.sms.failsFor = (to) => to === unreachable;
	const invited = await chair.ok(`POST ${path}/invitations`, {
		channel: 'sms',
		phones: [unreachable],
	});

	const ids = {
		elections: election.id,
		participants: participantIds[4],
		invitations: invited.items[0].id,
		alerts: (await chair.ok('GET /alerts')).items[0].id,
		selfies: (await applicant.ok('GET /me')).selfieUrl.split('/').at(-1),
	};
	return {
		callers: [
			server.visitor,
			await server.signIn(),
			await server.member(),
			waiting,
			rejected,
			voter,
			chair,
		],
		fillIn: (route) =>
			route
				.replace(/(\w+)\/:id/, (_, kind) => `${kind}/${ids[kind]}`)
				.replace(':code', election.inviteCode) + '?tab=to_vote',
		bodies: {
			'POST /auth/phone': { phone: newPhone() },
			'POST /auth/verify': { phone: newPhone(), code: '000000' },
			'POST /auth/refresh': { refreshToken: 'unknown' },
			'PATCH /me': { displayName: 'Renamed' },
			'POST /me/selfie': selfieForm(await portraitJpeg(1)),
			'POST /elections': server.electionInput(),
			'PATCH /elections/:id': { title: 'Renamed' },
			'POST /elections/:id/ballots': {
				clientBallotId: randomUUID(),
				choices: [{ targetUserId: candidate.id }],
			},
			'POST /elections/:id/invitations': { channel: 'link' },
			'POST /elections/:id/withdraw': { reason: 'A typo' },
			'POST /elections/:id/list': { people: [{ phone: newPhone() }] },
			'POST /elections/:id/invitations/send': { state: 'listed' },
			'POST /join': { code: election.inviteCode },
		},
	};
}

describe.each([
	{ where: 'an election', roles: ROLES, answers: ANSWERS, scene: setScene },
	{
		where: 'a group',
		roles: GROUP_ROLES,
		answers: GROUP_ANSWERS,
		scene: () => setGroupScene(server),
	},
])('in $where', ({ roles, answers, scene }) => {
	test.each(roles.map((role, column) => ({ role, column })))(
		'$role may do only what the table says',
		async ({ column }) => {
			const { callers, fillIn, bodies } = await scene();
			let caller = callers[column];
			for (const [route, statuses] of Object.entries(answers)) {
				const { status, body } = await caller.call(fillIn(route), bodies[route]);
				expect.soft(status, route).toBe(statuses[column]);
				if (status >= 400) {
					expect(body.error).toMatchObject({
						code: expect.any(String),
						message: expect.any(String),
					});
				}
				if (route === 'POST /auth/sign-out' && caller.phone) {
					caller = await server.signIn(caller.phone);
				}
			}
		},
	);
});

test('the table holds every route', () => {
	const routesOf = ({ stack = [] }) =>
		stack.flatMap(({ route, handle }) =>
			route ? [`${route.stack[0].method.toUpperCase()} ${route.path}`] : routesOf(handle),
		);
	const routes = routesOf(createApp(server, {}).router);
	expect(new Set(routes)).toEqual(new Set(Object.keys({ ...ANSWERS, ...GROUP_ANSWERS })));
});
