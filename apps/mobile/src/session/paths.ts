import type { QueryFilters } from '@tanstack/react-query';

// A query's key starts with its route's path.
export const ELECTIONS_PATH = '/elections';
export const GROUPS_PATH = '/groups';

export const electionPath = (id: string): string => `${ELECTIONS_PATH}/${id}`;
export const resultPath = (id: string): string => `${electionPath(id)}/results`;
export const groupPath = (id: string): string => `${GROUPS_PATH}/${id}`;

/** Names who may vote: a group, or an election. */
export interface RollKey {
	readonly kind: 'election' | 'group';
	readonly id: string;
}

export const rollPath = ({ kind, id }: RollKey): string =>
	kind === 'group' ? groupPath(id) : electionPath(id);

export const queriesUnder = (path: string): QueryFilters => ({
	predicate: ({ queryKey }) => String(queryKey[0]).startsWith(path),
});
