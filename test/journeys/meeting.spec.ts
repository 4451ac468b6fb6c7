import { MINUTE, SECOND } from '@quorate/core';
import { newPhone, options } from '../support/people';
import { expect, test } from './fixtures';
import { inspect } from './inspect';

test('a whole meeting, from sign-in to result, at 320 points with 200% text', async ({
	openPhone,
}) => {
	const device = { viewport: { width: 320, height: 568 }, switches: ['Large text'] };
	const [chair, voter] = [await openPhone(null, device), await openPhone(null, device)];
	for (const [phone, name] of [
		[chair, 'Ana'],
		[voter, 'Ben'],
	]) {
		await phone.signIn(newPhone());
		await phone.takeSelfie(name);
	}
	await chair.tap('Create election');
	await chair.type('Title', 'Adopt the budget');
	await chair.tap('Yes / No / Abstain', 'Publish', 'Publish now', /show it to the room/);
	const code = await chair.page.getByTestId('room-code').textContent();

	await voter.tap('Enter invite code');
	await voter.type('Invite code', code.toLowerCase().replace(' ', '-'));
	await voter.sees('Organized by Ana');
	await voter.tap('Accept', 'Vote now');
	await voter.choose('Yes');
	await voter.cast();
	await voter.tap('Done', /show it to the room/);

	await chair.tap('Back', 'Join as a voter', 'Vote now');
	await chair.choose('Abstain');
	await chair.cast();
	await chair.tap('Done', 'Who joined');
	await chair.sees('Ben');
	await chair.tap('Back');
	await chair.sees('2 of 2 voted');
	await chair.tap('Close early', 'Close voting');
	for (const phone of [chair, voter]) {
		await phone.returnToApp();
		await expect(phone.page.getByRole('status')).toHaveText(/Carried1 for, 0 against$/);
		await phone.sees('1 abstention');
	}
});

test('the core job works by keyboard alone', async ({ server, openPhone }) => {
	const phone = await openPhone(await server.member());
	const { keyboard } = phone.page;
	async function press(control, key = 'Enter') {
		await expect(control).toBeEnabled();
		for (let tabs = 0; tabs < 50; tabs += 1) {
			if (await control.evaluate((element) => element === document.activeElement)) break;
			await keyboard.press('Tab');
		}
		await expect(control).toBeFocused();
		await keyboard.press(key);
	}
	async function pressAll(...names) {
		for (const name of names) await press(phone.button(name));
	}
	async function confirm(name) {
		await expect(phone.page.getByRole('dialog')).toBeVisible();
		await pressAll(name);
	}

	await phone.sees('Nothing to vote on');
	await press(phone.control('tab', 'Organizing'));
	await expect(phone.control('tab', 'Organizing')).toHaveAttribute('aria-selected', 'true');
	await pressAll('Create election');
	await expect(phone.field('Title')).toBeFocused();
	await keyboard.type('Adopt the budget');
	await pressAll('Yes / No / Abstain', 'Publish');
	await confirm('Publish now');
	await pressAll('Join as a voter', 'Vote now');
	await press(phone.control('radio', 'Yes'));
	await expect(phone.control('radio', 'Yes')).toBeChecked();
	await press(phone.control('radio', 'No'), 'Space');
	await pressAll('Review vote');
	await confirm('Cast vote');
	await pressAll('Done', 'Close early');
	await confirm('Close voting');
	await expect(phone.page.getByRole('status')).toHaveText(/Not carried0 of 1, 1 needed$/);
});

test('a ballot keeps its choice through a refetch, casts nothing when left, and sends a double tap once', async ({
	server,
	openPhone,
}) => {
	const { voters, path } = await server.meeting(1);
	const phone = await openPhone(voters[0]);
	await phone.tap(/^Vote now/);
	await phone.sees('Rule: Won by the most votes.');
	await expect(phone.button('Review vote')).toBeDisabled();
	await phone.choose('No');
	await Promise.all([phone.page.waitForResponse(`**${path}`), phone.returnToApp()]);
	await expect(phone.page.getByRole('radiogroup')).toMatchAriaSnapshot(`
		- radiogroup "Pick one":
		  - radio "Yes" [checked=false]
		  - radio "No" [checked]
		  - radio "Abstain" [checked=false]
	`);
	await phone.tap('Review vote', 'Go back', 'Back');
	await phone.sees('Not voted');

	const sent = [];
	phone.page.on('request', (request) => request.url().endsWith('/ballots') && sent.push(request));
	await phone.tap(/^Vote now/);
	await phone.choose('Abstain');
	await phone.button('Review vote').dblclick({ position: { x: 300, y: 24 } });
	await phone.button('Cast vote').click({ trial: true });
	expect(sent).toHaveLength(0);
	await phone.button('Cast vote').evaluate((button) => [button.click(), button.click()]);
	await phone.tap('Copy');
	await phone.doesNotSee('Abstain');
	const { receiptCode } = (await voters[0].ok(`GET ${path}`)).me.receipt;
	expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(receiptCode);
	expect(sent).toHaveLength(1);
	await phone.tap('Back');
	await phone.sees('You voted');
});

test('labels are whole, literal and in their own direction on ballot, confirmation and results', async ({
	server,
	openPhone,
}) => {
	const hebrew = 'תקציב 2027 (A)?';
	const labels = [
		`${'x'.repeat(99)}1`,
		`${'x'.repeat(99)}2`,
		hebrew,
		'A; B',
		'<b>A</b>',
		'A & B',
		'{{a}}',
		'50%',
		'$t(app.name) $& {{name}}',
	];
	const title = labels.slice(3).join(' ');
	const { voters } = await server.meeting(1, {
		title,
		type: 'ranked',
		options: options(...labels),
		resultVisibility: 'live',
	});
	const phone = await openPhone(voters[0]);
	async function expectLabelsIn(scope) {
		for (const label of labels) {
			const shown = scope.getByText(label, { exact: true }).filter({ visible: true }).first();
			await expect(shown).toHaveCSS('direction', label === hebrew ? 'rtl' : 'ltr');
			expect(
				await shown.evaluate((text) => text.getBoundingClientRect().left + text.scrollWidth),
			).toBeLessThan(390);
		}
	}

	await phone.tap(`Vote now: ${title}`, ...labels.map((label) => `Rank ${label}`));
	await expectLabelsIn(phone.page);
	// At this width even the longest label has its arrows beside it.
	const longest = await phone.text(labels[0]).boundingBox();
	const arrow = await phone.button(`Move ${labels[0]} up`).boundingBox();
	expect(longest.x + longest.width).toBeLessThan(arrow.x);

	await test.step('a row held near the bottom edge scrolls the ranking', async () => {
		const { mouse } = phone.page;
		const last = phone.page.getByTestId(`drag-handle-${labels.length}`);
		const footer = await phone.button('Review vote').boundingBox();
		await phone.page.getByTestId('drag-handle-1').hover();
		await expect(last).not.toBeInViewport();
		const { x, y } = await phone.page.getByTestId('drag-handle-1').boundingBox();
		const input = await phone.page.context().newCDPSession(phone.page);
		await mouse.down();
		const start = Date.now();
		// Stamped a frame apart however slow this machine is, since the list reads their speed.
		for (let step = 1; step <= 20; step += 1) {
			await input.send('Input.dispatchMouseEvent', {
				type: 'mouseMoved',
				button: 'left',
				x,
				y: y + 100 + ((footer.y - y - 150) * step) / 20,
				timestamp: (start + 16 * step) / 1000,
			});
		}
		await expect(last).toBeInViewport();
		await mouse.up();
	});

	await phone.tap('Back');
	await inspect(phone, 'ballot-leave', 'Leave this ballot?');
	await phone.tap('Stay', 'Review vote');
	await expectLabelsIn(phone.page.getByRole('dialog'));
	await phone.tap('Cast vote', 'Done', 'See results');
	await phone.sees('Results so far');
	await expectLabelsIn(phone.page);
	await phone.doesNotSee('Winner');
});

test("a countdown follows the server's clock, and the ballot closes with it", async ({
	server,
	openPhone,
}) => {
	const { voters, election } = await server.meeting(1, { closesAt: server.fromNow(10 * MINUTE) });
	server.clock.advance(5 * MINUTE);
	const phone = await openPhone(voters[0]);
	await phone.openElection();
	await phone.sees('Closes in 4 minutes');
	await phone.tap('Vote now');
	server.clock.advance(Date.parse(election.closesAt) - server.clock.now() - 2 * SECOND);
	await phone.returnToApp();
	await phone.sees('Voting has closed', 'Your vote was not cast', 'Nobody voted');
});

test('a ballot sent after an early close leads to the results', async ({ server, openPhone }) => {
	const { chair, voters, path } = await server.meeting(1);
	const phone = await openPhone(voters[0]);
	await phone.page.route('**/ballots', (route) =>
		chair.ok(`POST ${path}/close`).then(() => route.continue()),
	);
	await phone.tap(/^Vote now/);
	await phone.choose('Yes');
	await phone.tap('Review vote', 'Cast vote');
	await phone.sees('Voting has closed', 'Your vote was not cast', 'Nobody voted');

	// An opening on this screen is not made up for on Home, with news that was just seen.
	await phone.returnToApp();
	await Promise.all([phone.page.waitForResponse('**/read'), phone.tap('Back')]);
	expect(await phone.text('New alert').count()).toBe(0);
});
