export * from './accounts/schemas';
export * from './accounts/types';
export * from './alerts/types';
export * from './api/conventions';
export * from './api/errors';
export * from './api/problems';
export * from './ballots/choices';
export * from './ballots/obstacles';
export * from './ballots/types';
export * from './codes/codes';
export * from './elections/lifecycle';
export * from './elections/rules';
export * from './elections/schedule';
export * from './elections/schema';
export * from './elections/types';
export * from './following/types';
export * from './groups/schemas';
export * from './groups/types';
export * from './invitations/schemas';
export * from './invitations/types';
export * from './limits';
export * from './participants/names';
export * from './participants/review';
export * from './participants/types';
export * from './people-list/people-list';
export {
	LIST_PROBLEMS,
	type ListedPerson,
	type ListProblem,
	type PeopleList,
} from './people-list/types';
export * from './phone-numbers/phone-numbers';
export * from './results/instant-runoff';
export * from './results/places';
export * from './results/plurality';
export * from './results/reading';
export * from './results/trust-rank';
export * from './results/types';
export * from './results/verdict';
export * from './text/text';
export * from './time';
