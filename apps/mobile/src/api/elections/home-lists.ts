import { HOME_TABS, type Election, type HomeTab, type Page } from '@quorate/core';
import { useEffect } from 'react';
import { ELECTIONS_PATH, GROUPS_PATH } from '../../session/paths';
import { POLL_MS } from '../../session/polling';
import { useSignedIn } from '../../session/services';
import type { SignedIn } from '../../session/session';
import { rollIdsOf, untilRarePoll, useFollowing } from '../following/following';
import { findGroup } from '../groups/groups';
import { pagedQuery, usePaged, type Paged } from '../paged';
import { homeListing, keyOf, reconcile, type ElectionPages } from './listings';

function loadUnseen({ api, queryClient }: SignedIn, path: string, params: object): void {
	void queryClient.prefetchInfiniteQuery(pagedQuery(api, path, params));
}

function pagesOn({ queryClient }: SignedIn, tab: HomeTab): Page<Election>[] {
	return queryClient.getQueryData<ElectionPages>(keyOf(homeListing(tab)))?.pages ?? [];
}

/** Loads the lists that a page which has just arrived shows to be behind, so that they are there offline. */
function catchUp(signedIn: SignedIn, tab: HomeTab, { items }: Page<Election>): void {
	// Whatever leaves the other two tabs has finished.
	const [before, ...later] = pagesOn(signedIn, tab);
	const hasLost = before?.items.some(({ id }) => !items.some((item) => item.id === id));
	if (hasLost && later.length === 0 && tab !== 'finished') {
		loadUnseen(signedIn, ELECTIONS_PATH, { tab: 'finished' });
	}
	// A finished vote can be of a group that was left.
	if (
		tab !== 'finished' &&
		items.some(({ group }) => group && !findGroup(signedIn.queryClient, group.id))
	) {
		loadUnseen(signedIn, GROUPS_PATH, {});
	}
}

export function useElectionList(tab: HomeTab): Paged<Election> {
	const signedIn = useSignedIn();
	const shown = pagesOn(signedIn, tab)[0]?.items;
	const isFollowed = useFollowing(rollIdsOf(shown ?? [])) && shown !== undefined;
	const list = usePaged<Election>(
		ELECTIONS_PATH,
		{ tab },
		{
			refetchInterval: isFollowed ? untilRarePoll : POLL_MS,
			onPage(arrived, askedAt) {
				const page = reconcile(signedIn.queryClient, homeListing(tab), arrived, askedAt);
				catchUp(signedIn, tab, page);
				return page;
			},
		},
	);
	useEffect(() => {
		for (const other of HOME_TABS) {
			if (!signedIn.queryClient.getQueryState(keyOf(homeListing(other)))?.dataUpdatedAt) {
				loadUnseen(signedIn, ELECTIONS_PATH, { tab: other });
			}
		}
	}, [signedIn]);
	return list;
}
