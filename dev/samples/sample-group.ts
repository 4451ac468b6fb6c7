import { DAY, HOUR, MINUTE } from '@quorate/core';
import { samplePhone } from './sample-accounts';
import { listed, MOTION, type SampleElection } from './sample-elections';

export const GROUP_NAME = 'Elm Street Allotments';

export const YET_TO_JOIN = ['Nora Quist', 'Omar Haddad'].map((name, index) => ({
	name,
	phone: samplePhone(30 + index),
}));

const atLastMeeting = (item: number): Pick<SampleElection, 'opensIn' | 'lasts' | 'endsAfter'> => ({
	// From noon UTC, so that the meeting never runs over midnight.
	opensIn: -28 * DAY + 12 * HOUR - (Date.now() % DAY) + item * 10 * MINUTE,
	lasts: HOUR,
	endsAfter: 5 * MINUTE,
});

const ON_AGENDA = {
	opensIn: 0,
	lasts: 15 * MINUTE,
	timing: { opens: 'now', closes: 'length' },
	ending: 'draft',
} as const;

/** A past meeting, an open vote, a scheduled one and an agenda. */
export const GROUP_VOTES: readonly SampleElection[] = [
	{
		...MOTION,
		...atLastMeeting(0),
		title: 'Approve the minutes of the spring meeting',
		rules: { quorum: { majority: true } },
		ending: 'close',
		ballots: [[0], [0], [0], [2], [0], [0], [0], [0], [1]],
	},
	{
		...MOTION,
		...atLastMeeting(1),
		title: 'Allow beehives on every plot',
		ending: 'withdraw',
		reason: 'An amendment was moved.',
		ballots: [[1], [0]],
	},
	{
		...MOTION,
		...atLastMeeting(2),
		title: 'Allow beehives along the north fence',
		rules: { needed: 'two_thirds' },
		ending: 'close',
		ballots: [[0], [1], [0], [1], [0], [0], [1], [0], [1]],
	},
	{
		...atLastMeeting(3),
		type: 'single',
		title: 'Elect the treasurer',
		options: listed('Farah', 'Ivo'),
		ending: 'close',
		ballots: [[0], [1], [0], [0], [1], [0], [0], [1]],
	},
	{
		...MOTION,
		title: 'Build a second rainwater tank',
		rules: { quorum: { majority: true } },
		opensIn: -10 * MINUTE,
		lasts: 5 * DAY,
		ballots: [[0], [0], [1], [0]],
	},
	{ ...MOTION, title: 'Hold an open day in June', opensIn: 24 * DAY, lasts: DAY },
	{ ...MOTION, title: 'Raise the plot rent to 45', ...ON_AGENDA },
	{ ...MOTION, title: 'Ban bonfires at weekends', ...ON_AGENDA },
];
