export const room = {
	room: {
		title: 'Room screen',
		scan: 'Scan to join',
		orType: 'or enter this code at {{host}}',
		joined: '{{count}} joined',
		waiting: '{{count}} waiting',
		noVoteYet: 'Join once, and each vote comes to your phone.',
		phase: { joining: 'Up next', voting: 'Voting is open', decided: 'Voting has ended' },
		alsoOpen_one: '{{count}} more vote is open',
		alsoOpen_other: '{{count}} more votes are open',
		left: 'left to vote',
		untilOpen: 'until voting opens',
		options: '{{count}} options. Read them on your ballot.',
		more: 'and {{count}} more',
		lastRound: 'Votes in the last round',
		nameless: {
			won: 'There is a winner',
			tie: 'A tie for first place',
			note: 'Members can read the names on their phones.',
		},
	},
} as const;
