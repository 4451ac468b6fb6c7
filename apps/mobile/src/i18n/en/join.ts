export const join = {
	join: {
		code: 'Invite code',
		codeHint: '8 letters and digits. A pasted link or message works too.',
		codeIncomplete: 'An invite code has 8 letters and digits.',
		find: 'Find election',
		accept: 'Accept',
		addSelfie: 'Add a selfie to join',
		election: {
			title: 'Join an election',
			open: 'Open election',
			joined: 'You have already joined this election.',
		},
		group: {
			title: 'Join a group',
			open: 'Open group',
			joined: 'You are already a member of this group.',
			label: 'Group',
			members_one: '{{count}} member',
			members_other: '{{count}} members',
			note: 'Join once for all of its votes. You can leave later.',
			openNote: 'In open voting, other members will see your name too.',
		},
		awaiting_review: 'You have joined, and are waiting for the organizer to admit you.',
		rejected: 'The organizer has not admitted you.',
		listedNote: 'If your number is on their list, they will see that it is yours.',
		listedOnlyNote:
			'If your number is on their list, they will see that it is yours and you are admitted at once. If not, you wait for them to admit you.',
		reviewNote:
			'The organizer will see your name, selfie and the last 3 digits of your number, and admits you before you can vote.',
		nameNote: 'The organizer will see your name, never how you vote.',
		openNote: 'Other members will see your name and can pick you.',
	},
} as const;
