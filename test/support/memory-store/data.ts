/** Rows are never changed in place, so copying the arrays is a snapshot. */
export class Table {
	rows = [];

	where(match) {
		return this.rows.filter(matcher(match));
	}

	find(match) {
		return this.rows.find(matcher(match)) ?? null;
	}

	insert(...rows) {
		this.rows = [...this.rows, ...rows];
	}

	/** Skips a row that has the same key as another, as a unique index would. */
	insertNew(rows, keyOf) {
		for (const row of rows) if (!this.find(keyOf(row))) this.insert(row);
	}

	update(match, changes) {
		const matches = matcher(match);
		this.rows = this.rows.map((row) => (matches(row) ? { ...row, ...changes } : row));
	}

	/** Answers how many went. */
	remove(match) {
		const matches = matcher(match);
		const before = this.rows.length;
		this.rows = this.rows.filter((row) => !matches(row));
		return before - this.rows.length;
	}

	replace(match, row) {
		this.remove(match);
		this.insert(row);
	}
}

/** A function, or an object whose values are each the one wanted or a list of those allowed. */
function matcher(match) {
	if (typeof match === 'function') return match;
	const wanted = Object.entries(match).map(([key, value]) => [key, [value].flat()]);
	return (row) => wanted.every(([key, values]) => values.includes(row[key]));
}

const TABLES = [
	'users',
	'selfies',
	'signInCodes',
	'sessions',
	'refreshTokens',
	'counters',
	'elections',
	'groups',
	'organizers',
	'texts',
	'jobs',
	'participants',
	'headcounts',
	'sealedBallots',
	'piles',
	'results',
	'invitations',
	'alerts',
];

export function emptyData() {
	return Object.fromEntries(TABLES.map((name) => [name, new Table()]));
}

const compare = (a, b) => Number(a > b) - Number(a < b);

export function sliceOf(rows, keyOf, { after, limit }, direction = 1) {
	const order = ([keyA, idA], [keyB, idB]) =>
		direction * (compare(keyA, keyB) || compare(idA, idB));
	const cursorOf = (row) => [keyOf(row), row.id];
	return rows
		.filter((row) => !after || order(cursorOf(row), after) > 0)
		.sort((a, b) => order(cursorOf(a), cursorOf(b)))
		.slice(0, limit);
}

export const holdsEach = (text, words) => words.every((word) => text?.includes(word));

export function headcountOf({ headcounts }, votersId, entrantsId = votersId) {
	const total = (rollId, field) =>
		headcounts.where({ rollId }).reduce((sum, change) => sum + (change[field] ?? 0), 0);
	return {
		admitted: total(votersId, 'admitted'),
		voted: total(votersId, 'voted'),
		waiting: total(entrantsId, 'waiting'),
		notJoined: total(entrantsId, 'notJoined'),
	};
}

export function insertRoll({ elections, groups }, table, row) {
	const isFree = !elections.find({ id: row.id }) && !groups.find({ id: row.id });
	if (isFree) table.insert(row);
	return isFree;
}
