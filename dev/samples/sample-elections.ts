import { DAY, HOUR, type ElectionInput } from '@quorate/core';

export interface SampleElection extends Omit<ElectionInput, 'opensAt' | 'closesAt'> {
	readonly opensIn: number;
	readonly lasts: number;
	readonly ending?: 'draft' | 'close' | 'cancel' | 'withdraw';
	readonly endsAfter?: number;
	/** For a withdrawal. */
	readonly reason?: string;
	readonly addedTime?: number;
	/** Each ballot's picks, as places in the options or, in open voting, among the members. */
	readonly ballots?: readonly (readonly number[])[];
}

export const listed = (...labels: string[]): ElectionInput['options'] =>
	labels.map((label) => ({ label, isAbstain: label === 'Abstain' }));
export const MOTION = {
	type: 'single',
	isMotion: true,
	options: listed('Yes', 'No', 'Abstain'),
} as const;

/** A rowing club's season, with an election in every state and the usual verdicts. */
export const SAMPLE_ELECTIONS: readonly SampleElection[] = [
	{
		...MOTION,
		title: 'Approve last year’s accounts',
		rules: { quorum: { majority: true } },
		opensIn: -2 * DAY,
		lasts: DAY,
		ending: 'close',
		ballots: [[0], [0], [1], [0], [2], [0], [0], [1], [0], [0], [0]],
	},
	{
		...MOTION,
		title: 'Amend article 4: raise the joining fee',
		rules: { needed: 'two_thirds', quorum: { majority: true } },
		opensIn: -3 * DAY,
		lasts: 3 * HOUR,
		addedTime: HOUR,
		ending: 'close',
		ballots: [[0], [1], [0], [0], [2], [1], [0], [1], [0], [1], [0]],
	},
	{
		type: 'multiple',
		title: 'Elect three board members',
		options: listed('Dara', 'Emil', 'Farah', 'Goran', 'Hana'),
		maxSelections: 3,
		rules: { seats: 3 },
		opensIn: -4 * DAY,
		lasts: DAY,
		ending: 'close',
		ballots: [
			[0, 2, 1],
			[0, 2, 4],
			[0, 1],
			[2, 4, 0],
			[0, 2, 3],
			[1, 4],
			[0, 2],
		],
	},
	{
		...MOTION,
		title: 'Repaint the boathouse doors',
		rules: { quorum: { majority: true } },
		opensIn: -12 * DAY,
		lasts: DAY,
		ending: 'close',
		ballots: [[0], [0], [1], [0]],
	},
	{
		...MOTION,
		title: 'Sell the old four for 90',
		opensIn: -14 * DAY,
		lasts: DAY,
		ending: 'withdraw',
		reason: 'The price should read 900.',
		ballots: [[1], [0], [1]],
	},
	{
		type: 'ranked',
		title: 'Where do we hold the summer camp?',
		options: listed('Lake Bled', 'Annecy', 'Lucerne', 'Varese'),
		opensIn: -6 * DAY,
		lasts: DAY,
		ending: 'close',
		ballots: [[0, 1], [0], [0, 2], [0, 3], [1, 0], [1, 2], [1], [2, 1], [2, 1, 0], [3]],
	},
	{
		type: 'open',
		title: 'Who speaks for the members on the board?',
		votesPerVoter: 2,
		opensIn: -9 * DAY,
		lasts: DAY,
		ending: 'close',
		ballots: [[3, 1], [3], [3, 5], [5, 1], [3], [1, 0], [5, 3], [2], [3, 0]],
	},
	{ ...MOTION, title: 'Move training to Sundays', opensIn: DAY, lasts: DAY, ending: 'cancel' },
	{
		...MOTION,
		title: 'Adopt the budget for next season',
		description:
			'The board proposes to keep fees as they are and to set aside 4,000 for the boathouse roof.',
		rules: { quorum: { percent: 75 } },
		opensIn: -HOUR,
		lasts: 3 * DAY,
		ballots: [[0], [0], [1], [0], [2], [0], [0]],
	},
	{
		type: 'multiple',
		title: 'Which regattas do we enter?',
		options: listed('Spring Head', 'City Sprints', 'Lakes Regatta', 'Autumn Marathon'),
		maxSelections: 2,
		resultVisibility: 'live',
		opensIn: -3 * HOUR,
		lasts: 7 * DAY,
		ballots: [[0, 2], [2], [1, 2], [0, 1], [2, 3]],
	},
	{
		type: 'ranked',
		title: 'Name the new eight',
		options: listed('Kingfisher', 'Second Wind', 'Heron', 'Early Bird'),
		opensIn: -DAY,
		lasts: 14 * DAY,
		ballots: [[0, 2], [1], [2, 0, 1], [0]],
	},
	{
		type: 'open',
		title: 'Choose the club captain',
		votesPerVoter: 3,
		requireReview: true,
		opensIn: -DAY,
		lasts: 21 * DAY,
		ballots: [[1, 2], [2], [0, 3]],
	},
	{ ...MOTION, title: 'Amend article 7: allow meetings online', opensIn: 22 * DAY, lasts: DAY },
	{ ...MOTION, title: 'Buy a second trailer', opensIn: -HOUR, lasts: DAY, ending: 'draft' },
];
