import type { Problem } from '../api/problems';

export const LIST_PROBLEMS = {
	listNumberMissing: 'There is no phone number here.',
	listPlusMissing: 'This is not a number of your country. If it is from abroad, start it with +.',
	listRounded: 'The spreadsheet rounded this number. Format its column as text, and copy it again.',
	listColumnUnclear:
		'Two columns could be the phone. Add a first line that names them, such as “Name, ID, Mobile”.',
	listLong: 'This is too long to read at once. Paste it in parts.',
} as const;

export type ListReason = Problem | keyof typeof LIST_PROBLEMS;

export interface ListedPerson {
	readonly name: string | null;
	readonly phone: string;
}

export interface ListProblem {
	/** Counted from 1. */
	readonly line: number;
	readonly reason: ListReason;
	/** The line, or only the number where the line lists several people. */
	readonly text: string;
}

export interface PeopleList {
	readonly people: readonly ListedPerson[];
	readonly problems: readonly ListProblem[];
	/** How many entries were merged into an earlier one with the same number. */
	readonly repeats: number;
}

/** Something that was meant as a phone number: its E.164 form if it is a mobile, or else why not. */
export type Dialled = { readonly written: string } & (
	| { readonly phone: string; readonly reason?: undefined }
	| { readonly phone?: undefined; readonly reason: ListReason }
);

/** A number, or the words between two numbers or separators. */
export type Piece = Dialled | string;

export interface Row<Cell> {
	readonly line: number;
	readonly cells: readonly Cell[];
	/** A vCard, whose cells are its numbers and then its name. */
	readonly isCard?: boolean;
}

export type ReadRow = Row<readonly Piece[]>;

/** One person as the list gives them, before repeats are merged. */
export interface Entry {
	readonly line: number;
	readonly name: string | null;
	readonly number: Dialled;
	readonly sharesLine?: boolean;
}
