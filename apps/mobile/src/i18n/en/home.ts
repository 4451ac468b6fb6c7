export const home = {
	home: {
		tab: { to_vote: 'To vote', organizing: 'Organizing', finished: 'Finished' },
		create: 'Create election',
		enterCode: 'Enter invite code',
		invitation: {
			toVote: 'Invitation to vote',
			toGroup: 'Invitation to a group',
			view: 'View invitation',
			dismiss: 'Dismiss',
			dismissed: 'Dismissed. It is still under Alerts.',
			over: 'No longer pending',
		},
		empty: {
			to_vote: {
				title: 'Nothing to vote on',
				text: 'Join an election with its invite code, or put a question to your own group.',
			},
			organizing: {
				title: 'You are not organizing anything',
				text: 'Your drafts and running elections will be here.',
			},
			finished: {
				title: 'No finished elections',
				text: 'Results stay here once voting has closed.',
			},
		},
	},
} as const;
