import { statusAt } from '@quorate/core';
import type { Context } from '../../context';
import type { UserRecord } from '../../store/accounts';
import type { QueuedText } from '../../store/invitations';
import { inviteLink } from '../roll/codes';
import { findRolls } from '../roll/roll';

const TITLE_LENGTH = 40;

function shorten(title: string): string {
	const characters = Array.from(title);
	if (characters.length <= TITLE_LENGTH) return title;
	return `${characters
		.slice(0, TITLE_LENGTH - 1)
		.join('')
		.trimEnd()}…`;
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
	const withCode = (request: string): string =>
		`${roll.inviteCode} is your Quorate invite code. ${request} ${inviteLink(context, roll.inviteCode)}`;
	if (kind === 'invitation') {
		const verb = roll.kind === 'group' ? 'join' : 'vote on';
		return withCode(`${sender.displayName} asks you to ${verb} "${shorten(roll.title)}"`);
	}

	const election = await store.elections.find({ id: rollId });
	if (!election || statusAt(election, clock.now()) !== 'open') return null;
	const reminder = `${sender.displayName} reminds you to vote on "${shorten(election.title)}"`;
	// A voter may have been removed from the group since, and must not get its code.
	return kind === 'reminder_to_join'
		? withCode(reminder)
		: `${reminder} in Quorate. ${settings.PUBLIC_URL}`;
}
