import type { Context } from '../../context';
import { inviteLink } from '../../domain/present-election';
import type { ElectionView } from '../../store/elections';

const TITLE_LENGTH = 40;

function shorten(title: string): string {
	const characters = Array.from(title);
	if (characters.length <= TITLE_LENGTH) return title;
	return `${characters
		.slice(0, TITLE_LENGTH - 1)
		.join('')
		.trimEnd()}…`;
}

/** The code comes first, because some gateways cut a long text. */
export function invitationText(
	context: Context,
	{ inviteCode, organizerName, title }: ElectionView,
): string {
	return `${inviteCode} is your Quorate invite code. ${organizerName} asks you to vote on "${shorten(title)}" ${inviteLink(context, inviteCode)}`;
}
