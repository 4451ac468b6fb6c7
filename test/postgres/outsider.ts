/** Every row of every table, in physical order, with the transaction that wrote it. */
export async function readDatabase(sql) {
	const tables = await sql(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
	const read = async ({ name }) => [
		name,
		await sql(`SELECT xmin::text, * FROM ${name} ORDER BY ctid`),
	];
	return Object.fromEntries(await Promise.all(tables.map(read)));
}

const asText = (value) =>
	Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value);

export const textOfRows = (rows) => rows.flatMap(Object.values).map(asText).join('\n');

/** The ways to pair a voter with a row of another table. */
const LINKS = {
	xmin: (rows, stub) => rows.find((row) => row.xmin === stub.xmin),
	'row order': (rows, _stub, turn) => rows[turn],
	id: (rows, stub) =>
		rows.find((row) =>
			Object.values(row).some((value) => value === stub.id || value === stub.user_id),
		),
};

const READINGS = { value: asText, length: (value) => asText(value).length };

/** Learns what each reading meant for the first half of the voters, and tries that on the rest. */
function shareGuessed(readings, votes) {
	const half = votes.length / 2;
	const learned = new Map(
		readings.slice(0, half).map((reading, turn) => [reading, votes[turn].ids.join()]),
	);
	const guessed = votes
		.slice(half)
		.filter(({ ids }, turn) => learned.get(readings[half + turn]) === ids.join());
	return guessed.length / half;
}

/**
 * Each way in which the database tells how people voted. `votes` is the truth, in casting order:
 * each voter's participant id and the ids they picked.
 */
export function findLeaks(database, votes) {
	const stubs = votes.map(({ participantId }) =>
		database.participants.find(({ id }) => id === participantId),
	);
	const allIds = [...new Set(votes.flatMap(({ ids }) => ids))];
	const spellsOut = (text, { ids }) => allIds.every((id) => text.includes(id) === ids.includes(id));
	const leaks = [];

	for (const [table, rows] of Object.entries(database)) {
		for (const [link, pair] of Object.entries(LINKS)) {
			for (const column of Object.keys(rows[0] ?? {})) {
				const values = stubs.map((stub, turn) => pair(rows, stub, turn)?.[column] ?? null);
				const tells = Object.keys(READINGS).filter(
					(reading) => shareGuessed(values.map(READINGS[reading]), votes) > 0.9,
				);
				if (votes.every((vote, turn) => spellsOut(asText(values[turn]), vote))) tells.push('text');
				leaks.push(...tells.map((reading) => `${reading} of ${table}.${column}, by ${link}`));
			}
		}
	}
	return leaks;
}
