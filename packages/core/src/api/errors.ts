import type { Receipt } from '../ballots/types';

/** Every refusal that the API gives, with its HTTP status. */
export const ERRORS = {
	invalid: { status: 400, message: 'Some fields need another look.' },
	wrong_code: { status: 400, message: 'That code is wrong, expired or used up.' },
	signed_out: { status: 401, message: 'Sign in to continue.' },
	selfie_required: { status: 403, message: 'Add a selfie first.' },
	organizer_only: { status: 403, message: 'Only the organizer can do this.' },
	not_admitted: { status: 403, message: 'You have not been admitted to this election.' },
	not_open_yet: { status: 403, message: 'Voting has not opened yet.' },
	results_hidden: { status: 403, message: 'The results are not shown at this point.' },
	not_found: { status: 404, message: 'This no longer exists, or is not yours to see.' },
	invite_unknown: {
		status: 404,
		message: 'No election or group has this code. Check it and try again.',
	},
	wrong_state: { status: 409, message: 'This has changed in the meantime.' },
	not_a_draft: { status: 409, message: 'This is no longer a draft, so it cannot be changed.' },
	draft_changed: { status: 409, message: 'This draft was changed on another phone.' },
	in_a_group: {
		status: 409,
		message: 'This election belongs to a group, which decides who may vote.',
	},
	selfie_changed: {
		status: 409,
		message: 'They have taken a new selfie. Look at it before admitting them.',
	},
	already_joined: { status: 409, message: 'This person has joined in the meantime.' },
	last_organizer: {
		status: 409,
		message: 'A group needs an organizer. Make another member one first.',
	},
	votes_underway: { status: 409, message: 'Close or cancel the group’s votes first.' },
	group_closed: { status: 409, message: 'This group has been closed.' },
	already_voted: { status: 409, message: 'You have already voted in this election.' },
	voting_closed: { status: 410, message: 'Voting has closed' },
	invite_expired: { status: 410, message: 'This code has expired: its election has ended.' },
	account_deleted: { status: 410, message: 'This account has been deleted.' },
	too_large: { status: 413, message: 'This is too large to send.' },
	resend_too_soon: { status: 429, message: 'A code was sent a moment ago.' },
	reminded_already: { status: 429, message: 'A reminder went out in the last 12 hours.' },
	too_often: { status: 429, message: 'Too many tries.' },
	internal: { status: 500, message: 'Something went wrong on the server. Try again.' },
	sms_failed: { status: 502, message: 'The text message could not be sent. Try again.' },
	busy: { status: 503, message: 'The server is busy. Try again in a moment.' },
	unavailable: { status: 503, message: 'The server is not available right now. Try again.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
	readonly error: {
		readonly code: ErrorCode;
		readonly message: string;
		/** Messages keyed by the body's field path. */
		readonly fields?: Readonly<Record<string, string>>;
	};
	/** With `already_voted`: the receipt of the ballot that counts. */
	readonly receipt?: Receipt;
}
