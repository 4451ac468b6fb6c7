/**
 * The votes at the top of a group's screen, given those that are there now. One that has ended
 * keeps its place until one that opens takes it, so that nothing slides under a finger.
 */
export function topPlaces(shownIds: readonly string[], openIds: readonly string[]): string[] {
	const fresh = openIds.filter((id) => !shownIds.includes(id));
	const kept = shownIds.map((id) => (openIds.includes(id) ? id : (fresh.shift() ?? id)));
	return [...kept, ...fresh];
}
