import * as v from 'valibot';
import { LIMITS } from '../limits';
import { DAY, MINUTE } from '../time';

/** What can be wrong with a field. Schemas give the key; the server and the app give the words. */
export const PROBLEMS = {
	required: 'This is required',
	invalid: 'This value is not valid',
	jsonInvalid: 'Send a JSON object in UTF-8',
	textHuge: 'This is far too long',
	listHuge: 'This list has far too many entries',
	controlCharacters: 'Remove line breaks and hidden control characters',
	nameEmpty: 'Enter your name',
	nameLong: `At most ${LIMITS.displayName.max} characters`,
	titleShort: `At least ${LIMITS.title.min} characters`,
	titleLong: `At most ${LIMITS.title.max} characters`,
	descriptionLong: `At most ${LIMITS.description.max} characters`,
	labelEmpty: 'An option needs a label',
	labelLong: `At most ${LIMITS.optionLabel.max} characters`,
	labelRepeated: 'Same as an earlier option',
	optionsFew: `At least ${LIMITS.options.min} options`,
	optionsMany: `At most ${LIMITS.options.max} options`,
	abstainMisplaced: 'Only one option of a single choice election can be the abstention',
	notForType: 'This type of election does not take this',
	maxSelectionsRange: 'Choose from 1 up to the number of options',
	votesPerVoterRange: `Choose from ${LIMITS.votesPerVoter.min} to ${LIMITS.votesPerVoter.max}`,
	motionShape: 'A motion has one option for and one against, and at most an abstention after them',
	seatsRange: 'Choose from 1 up to the number of options',
	quorumInvalid: 'A quorum is a number of ballots, a percentage or a majority',
	quorumBallotsRange: `Enter a whole number from ${LIMITS.quorumBallots.min} to ${LIMITS.quorumBallots.max}`,
	quorumPercentRange: 'Enter a whole number from 1 to 100',
	reasonShort: `At least ${LIMITS.withdrawalReason.min} characters`,
	reasonLong: `At most ${LIMITS.withdrawalReason.max} characters`,
	timeInvalid: 'Give a real ISO 8601 time with a zone',
	votingShort: `Voting must last at least ${LIMITS.votingMs.min / MINUTE} minutes`,
	votingLong: `Voting can last at most ${LIMITS.votingMs.max / DAY} days`,
	closesBeforeOpening: 'Voting must close after it opens',
	closingEarlier: 'An open vote can only be given more time',
	alreadyOpen: 'Voting has already opened',
	openingPassed: 'This time has passed. Pick a later one, or choose Now.',
	closingNear: `The closing time is less than ${LIMITS.votingMs.min / MINUTE} minutes away`,
	closingPassed: 'The closing time has already passed',
	phoneInvalid: 'This is not a valid phone number. Check the country and the digits.',
	phoneLandline: 'This is a landline, which gets no texts. Use a mobile number.',
	phonePremium: 'This is a premium or service number. Use a mobile number.',
	phoneSatellite: 'Satellite numbers are not texted. Use a mobile number.',
	phoneCountry: 'This Quorate server sends no texts to that country.',
	phonesFew: 'Add at least one phone number',
	phonesMany: `At most ${LIMITS.phonesPerInvite} phone numbers at a time`,
	peopleMany: `At most ${LIMITS.peoplePerList} people at a time`,
	listedNameLong: `A name has at most ${LIMITS.listedName.max} characters`,
	listNumberMissing: 'There is no phone number here.',
	listPlusMissing: 'This is not a number of your country. If it is from abroad, start it with +.',
	listRounded: 'The spreadsheet rounded this number. Format its column as text, and copy it again.',
	listOwnerUnclear:
		'A row may hold two people. To add both, head both of their names “Name”. If only the first votes, delete the second phone’s heading.',
	listColumnUnclear:
		'Two columns could be the phone. Add a first line that names them, such as “Name, ID, Mobile”.',
	listLong: 'This is too long to read at once. Paste it in parts.',
	groupNameShort: `At least ${LIMITS.groupName.min} characters`,
	groupNameLong: `At most ${LIMITS.groupName.max} characters`,
	electionClosed: 'This code has expired: voting has closed.',
	electionCancelled: 'This code has expired: its election was cancelled.',
	groupClosed: 'This code has expired: its group was closed.',
	signInCodeShape: 'Enter the 6 digits from the text message',
	signInCodeWrong: 'That code is not right. Check the text message and try again.',
	signInCodeSpent: 'That code has expired or is used up. Ask for a new one.',
	selfieUnreadable: 'Send one whole JPEG photo',
	selfieLarge: `At most ${LIMITS.selfieBytes / 2 ** 20} MB and ${LIMITS.selfiePixels / 1e6} megapixels`,
	choicesFew: 'Choose at least one',
	choicesMany: 'More choices than this election allows',
	choiceUnknown: 'This choice is not on the ballot',
	choiceRepeated: 'The same choice appears twice',
	choiceSelf: 'You cannot vote for yourself',
	ranksBroken: 'Ranks run from 1 without gaps or repeats',
} as const;

export type Problem = keyof typeof PROBLEMS;

/** Keyed by field path, such as `options.2.label`. */
export type FieldProblems = Readonly<Record<string, Problem>>;

export type Checked<T> =
	| { readonly ok: true; readonly value: T }
	| { readonly ok: false; readonly problems: FieldProblems };

/** Lets the compiler check a key that valibot takes as a plain message. */
export const problem = (key: Problem): Problem => key;

function problemOf(issue: v.BaseIssue<unknown>): Problem {
	if (issue.message in PROBLEMS) return issue.message as Problem;
	return issue.input === undefined ? 'required' : 'invalid';
}

/** Parses input and keeps each field's first problem. The input itself is never part of a problem. */
export function check<S extends v.GenericSchema>(
	schema: S,
	input: unknown,
): Checked<v.InferOutput<S>> {
	const parsed = v.safeParse(schema, input);
	if (parsed.success) return { ok: true, value: parsed.output };
	const problems: Record<string, Problem> = {};
	for (const issue of parsed.issues) problems[v.getDotPath(issue) ?? 'body'] ??= problemOf(issue);
	return { ok: false, problems };
}
