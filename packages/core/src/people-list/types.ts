import type { Problem } from '../api/problems';

export interface ListedPerson {
	readonly name: string | null;
	readonly phone: string;
}

export interface ListProblem {
	/** Counted from 1. */
	readonly line: number;
	readonly reason: Problem;
	/** The line, or only the number where the line lists several people. */
	readonly text: string;
	/** Whom it concerns, where the text holds others too. */
	readonly name?: string;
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
	| { readonly phone?: undefined; readonly reason: Problem }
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
