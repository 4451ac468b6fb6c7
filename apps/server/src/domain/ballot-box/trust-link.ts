import type { Checked } from '@quorate/core';
import type { Context } from '../../context';

/** An open ballot's content: the voter, then their picks, as participant ids, which outlive accounts. */
export async function trustLink(
	{ store }: Context,
	electionId: string,
	voterId: string,
	pickedIds: readonly string[],
): Promise<Checked<string[]>> {
	const rows = await store.participants.findByUsers([electionId], [voterId, ...pickedIds]);
	const pickable = rows.filter((row) => row.state === 'admitted' && row.displayName !== null);
	const participantIds = new Map(pickable.map((row) => [row.userId, row.id]));

	const picks: string[] = [];
	for (const [index, userId] of pickedIds.entries()) {
		const pick = participantIds.get(userId);
		if (!pick) {
			return { ok: false, problems: { [`choices.${index}.targetUserId`]: 'choiceUnknown' } };
		}
		picks.push(pick);
	}
	const voter = participantIds.get(voterId);
	if (!voter) return { ok: false, problems: { choices: 'invalid' } };
	return { ok: true, value: [voter, ...picks.sort()] };
}
