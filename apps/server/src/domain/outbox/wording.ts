import { statusAt } from '@quorate/core';
import type { Context } from '../../context';
import { fitsOneGsmText } from '../../messaging/gsm';
import type { UserRecord } from '../../store/accounts';
import type { QueuedText } from '../../store/invitations';
import { inviteLink } from '../roll/codes';
import { findRolls } from '../roll/roll';

const TITLE_LENGTH = { most: 40, least: 16 };
const CUT = '...';

function shorten(title: string, length: number): string {
	const characters = Array.from(title);
	if (characters.length <= length) return title;
	const kept = characters.slice(0, length - CUT.length).join('');
	return kept.trimEnd() + CUT;
}

/** Gives up more of the title where that saves paying for a second text. */
function aroundTitle(before: string, title: string, after: string): string {
	const cutTo = (length: number): string => `${before} "${shorten(title, length)}" ${after}`;
	for (let length = TITLE_LENGTH.most; length >= TITLE_LENGTH.least; length -= 1) {
		if (fitsOneGsmText(cutTo(length))) return cutTo(length);
	}
	return cutTo(TITLE_LENGTH.most);
}

/** A queued text's words as things stand now, or null if it is no longer called for. */
export async function wordingOf(
	context: Context,
	{ kind, rollId, invitationId }: QueuedText,
	sender: UserRecord,
): Promise<string | null> {
	const { store, clock, settings } = context;
	const [roll] = await findRolls(store, [rollId], clock.now());
	if (roll?.phase !== 'underway') return null;
	// Someone who has joined since may also have been removed, and the code replaced to keep them out.
	const entry = invitationId ? await store.invitations.find({ id: invitationId }) : null;
	if (entry?.state === 'accepted') return null;
	// The code comes first, because some gateways cut a long text.
	const withCode = (request: string, title: string): string =>
		aroundTitle(
			`${roll.inviteCode} is your Quorate invite code. ${request}`,
			title,
			inviteLink(context, roll.inviteCode),
		);
	if (kind === 'invitation') {
		const verb = roll.kind === 'group' ? 'join' : 'vote on';
		return withCode(`${sender.displayName} asks you to ${verb}`, roll.title);
	}

	const election = await store.elections.find({ id: rollId });
	if (!election || statusAt(election, clock.now()) !== 'open') return null;
	const reminder = `${sender.displayName} reminds you to vote on`;
	// A voter may have been removed from the group since, and must not get its code.
	return kind === 'reminder_to_join'
		? withCode(reminder, election.title)
		: aroundTitle(reminder, election.title, `in Quorate. ${settings.PUBLIC_URL}`);
}
