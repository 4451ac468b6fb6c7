import { DAY, HOUR, MINUTE, SECOND } from './time';

export interface Bounds {
	readonly min: number;
	readonly max: number;
}

export const LIMITS = {
	displayName: { min: 1, max: 40 },
	title: { min: 3, max: 120 },
	description: { min: 0, max: 2000 },
	optionLabel: { min: 1, max: 100 },
	options: { min: 2, max: 20 },
	votesPerVoter: { min: 1, max: 5 },
	quorumBallots: { min: 1, max: 1_000_000 },
	withdrawalReason: { min: 3, max: 200 },
	votingMs: { min: 5 * MINUTE, max: 90 * DAY },
	pageSize: 50,
	phonesPerInvite: 25,
	peoplePerList: 250,
	listedName: { min: 0, max: 100 },
	groupName: { min: 3, max: 80 },
	trustTableSize: 10,
	tiedWinnersListed: 100,
	rollsFollowed: 50,
	jsonBytes: 64 * 1024,
	jsonStringLength: 10_000,
	jsonArrayLength: 500,
	urlPartLength: 2048,
	selfieBytes: 10 * 1024 * 1024,
	selfiePixels: 50_000_000,
	selfiesAtOnce: 5,
} as const;

export const TIMING = {
	signInCodeLifeMs: 10 * MINUTE,
	resendGapMs: 30 * SECOND,
	accessTokenLifeMs: 15 * MINUTE,
	refreshTokenLifeMs: 30 * DAY,
	liveResultsMs: 10 * SECOND,
	changesHoldMs: 45 * SECOND,
	closingSoonMs: HOUR,
	reminderGapMs: 12 * HOUR,
} as const;
