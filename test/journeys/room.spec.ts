import { MINUTE } from '@quorate/core';
import { options } from '../support/people';
import { newGroup } from '../support/rolls';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

const LONG_TITLE =
	'Elect three delegates to represent the society at the regional federation’s general assembly and on its rules committee';
const CANDIDATES = ['Ada', 'Benedict', 'Cleo', 'Dmitri', 'Esi'].flatMap((first) =>
	['Okafor', 'Lindqvist', 'Ng', 'Fernández'].map((last) => `${first} ${last}`),
);

/** Nobody can scroll a projector. */
async function project(phone, name, ...texts) {
	const { page } = phone;
	await phone.returnToApp();
	await phone.sees(...texts);
	for (const height of [720, 1080]) {
		await page.setViewportSize({ width: (height * 16) / 9, height });
		const overflow = () =>
			page.evaluate(async () => {
				await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
				const boxes = [...document.querySelectorAll('[tabindex="0"]')];
				return Math.max(...boxes.map((box) => box.scrollHeight - box.clientHeight));
			});
		await expect.configure({ soft: true }).poll(overflow, name).toBeLessThan(2);
		if (process.env.npm_lifecycle_event === 'screenshots') {
			await page.screenshot({ path: `test-results/screens/${name}.${height}p.png` });
		}
	}
}

test('the room follows a group from vote to verdict to vote', async ({ server, openPhone }) => {
	const group = await newGroup(server, {}, 3);
	const [first, second] = group.members;
	await (await server.member('Guest')).join(group);
	const phone = await openPhone(group.chair);
	await phone.tab('Groups');
	await phone.tap(/Garden club/, 'Code');
	await project(phone, 'room-group', 'Join once', 'Scan to join');

	const motion = await group.publish({
		opensAt: server.fromNow(5 * MINUTE),
		closesAt: server.fromNow(15 * MINUTE),
		isMotion: true,
		rules: { needed: 'two_thirds', quorum: { ballots: 2 } },
	});
	const rule = 'Rule: Carried by two-thirds of the votes.';
	await project(phone, 'room-joining', 'until voting opens', '3 joined', /^1 waiting$/);
	await inspect(phone, 'room-joining');

	await group.chair.ok(`POST ${motion.path}/schedule`, { opensAt: server.fromNow(0) });
	await first.vote(motion, ['Yes']);
	await project(phone, 'room-voting', 'left to vote', '1 of 3 voted', 'No quorum yet', rule);
	await expect(phone.page.getByRole('listitem')).toHaveText(['Yes', 'No', 'Abstain']);
	await expect(phone.control('img', 'QR code of the invite link')).toBeInViewport({ ratio: 1 });
	await inspect(phone, 'room-voting');

	await second.vote(motion, ['Yes']);
	await server.closeAndCount(motion);
	await project(phone, 'room-verdict', /^Carried$/, '2 for, 0 against', rule);
	await inspect(phone, 'room-verdict');

	const delegates = await group.publish({
		title: LONG_TITLE,
		type: 'multiple',
		options: options(...CANDIDATES),
		maxSelections: 3,
		rules: { seats: 3, quorum: { ballots: 2 } },
	});
	await phone.sees(LONG_TITLE);
	await project(phone, 'room-long', CANDIDATES[19]);
	await first.vote(delegates, CANDIDATES.slice(0, 3));
	await second.vote(delegates, CANDIDATES.slice(1, 4));
	await server.closeAndCount(delegates);
	await project(phone, 'room-long-verdict', 'tie for the last seat');

	const trust = await group.publish({ title: 'Choose a chair', type: 'open' });
	await first.vote(trust, [second.id]);
	await server.closeAndCount(trust);
	await project(phone, 'room-nameless', 'There is a winner');
	await phone.doesNotSee(/Member \d|Guest/);
});

test('the room shows a live count, and goes on with the group made of its people', async ({
	server,
	openPhone,
}) => {
	const scene = await server.meeting(1, { resultVisibility: 'live' });
	const { chair, voters, election, path } = scene;
	await voters[0].vote(election, ['No']);
	const phone = await openPhone(chair);
	await phone.tab('Organizing');
	await phone.openElection();
	await phone.tap(/show it to the room/);
	await project(phone, 'room-live', 'Results so far');
	await chair.ok(`POST ${path}/withdraw`, { reason: 'The sum should read 4,000' });
	await project(phone, 'room-withdrawn', 'Withdrawn', 'The sum should read 4,000');
	await phone.doesNotSee(/Scan to join|Rule:/);

	const group = await chair.ok('POST /groups', { name: 'Rowers', fromElectionId: election.id });
	const wordy = options(...CANDIDATES.map((name) => `${name}, of the allotments by the old mill`));
	await chair.publish(server.electionInput({ groupId: group.id, options: wordy }));
	await project(phone, 'room-wordy', 'Rowers · Voting is open', '20 options');
});
