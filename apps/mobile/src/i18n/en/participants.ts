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
		members: 'Members',
		search: 'Search by name',
		organizersOnly: 'Only organizers can see this list.',
		ofGroup: 'The voters are the members of {{name}}.',
		openMembers: 'Open members',
		reviewMembers: 'Review {{count}} waiting',
		listed: 'On your list',
		listedAs: 'On your list as {{name}}',
		notListed: 'Not on your list',
		match: 'Listed under another number?',
		matchOf: 'Listed under another number? {{name}}',
		matchTitle: 'Who is {{name}} on your list?',
		matchNote: 'Their other number leaves the list, so that they have one vote.',
		nobodyAwaited: 'Everyone on your list has joined.',
		organizer: 'Organizer',
		gone: 'No longer admitted',
		manage: 'Manage {{name}}',
		promote: {
			action: 'Make organizer',
			title: 'Make {{name}} an organizer?',
			text: 'They will manage the group and all of its votes, see the list with its numbers, and can remove any member or organizer.',
		},
		demote: {
			action: 'End organizer role',
			title: 'End {{name}}’s role as organizer?',
			text: 'They stay a member. Their elections pass to the longest-serving organizer.',
		},
		remove: {
			action: 'Remove',
			title: 'Remove {{name}} from the group?',
			text: 'They are told, and are left out of scheduled and later votes. You can admit them again under Rejected.',
			openVotes:
				'A vote that is open now is not changed: they can still vote in it, and their ballot counts.',
		},
		admit: 'Admit',
		reject: 'Reject',
		decided: 'Already decided',
		decisionOn: '{{decision}} {{name}}',
		selfieOf: 'Selfie of {{name}}',
	},
} as const;
