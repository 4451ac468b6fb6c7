export const join = {
	join: {
		title: 'Join an election',
		code: 'Invite code',
		codeHint: '8 letters and digits. A pasted link works too.',
		codeIncomplete: 'An invite code has 8 letters and digits.',
		find: 'Find election',
		accept: 'Accept',
		addSelfie: 'Add a selfie to join',
		open: 'Open election',
		alreadyJoined: 'You have already joined this election.',
		reviewNote:
			'The organizer will see your name, selfie and the last 3 digits of your number, and admits you before you can vote.',
		nameNote: 'The organizer will see your name, never how you vote.',
		openNote: 'Other members will see your name and can pick you.',
	},
} as const;
