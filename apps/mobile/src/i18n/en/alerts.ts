export const alerts = {
	alerts: {
		kind: {
			invite: 'You are invited to vote',
			opened: 'Voting opened',
			closing_soon: 'Last hour of voting',
			results: 'Results are ready',
			cancelled: 'This vote was called off',
			admitted: 'You were admitted',
			rejected: 'You are not admitted',
		},
		groupInvite: 'You are invited to a group',
		unread: 'Unread',
		unreadCount: '{{count}} unread',
		noneUnread: 'Nothing unread',
		markAllRead: 'Mark all read',
		emptyTitle: 'No alerts',
		empty:
			'Join an election, and you will hear here when it opens, is about to close and has results.',
		announceOne: 'New alert: {{kind}}',
		announceMany: 'You have {{count}} unread alerts',
		view: 'View',
	},
} as const;
