export const participants = {
	participants: {
		title: 'Participants',
		tab: { awaiting_review: 'Waiting', admitted: 'Admitted', rejected: 'Rejected' },
		empty: {
			awaiting_review: {
				title: 'Nobody is waiting',
				text: 'People who join appear here for you to admit.',
			},
			admitted: {
				title: 'Nobody is admitted yet',
				text: 'Share the invite code so that people can join.',
			},
			rejected: {
				title: 'Nobody was rejected',
				text: 'You can still admit a rejected person from here.',
			},
		},
		admit: 'Admit',
		reject: 'Reject',
		decided: 'Already decided',
		decisionOn: '{{decision}} {{name}}',
		selfieOf: 'Selfie of {{name}}',
	},
} as const;
