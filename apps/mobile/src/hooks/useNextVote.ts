import { votingObstacle, type Election } from '@quorate/core';
import { useGroupVotes } from '../api/groups/group-votes';
import { useServerTime } from './useServerTime';
import { shownStatus } from './useStanding';

/** Another vote of this election's group, in which the person can vote now. */
export function useNextVote({ id, group }: Election): Election | undefined {
	const { items } = useGroupVotes(group?.id, { glance: true });
	const place = useServerTime((now) =>
		items.findIndex(
			(vote) => vote.id !== id && votingObstacle(shownStatus(vote, now), vote.me) === null,
		),
	);
	return items[place];
}
