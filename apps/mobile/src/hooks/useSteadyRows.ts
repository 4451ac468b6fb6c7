import { SECOND } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Paged } from '../api/paged';

// Someone who returns to the app sooner than this after a touch is still at work on the list.
const AT_WORK_MS = 30 * SECOND;

export interface SteadyRow<Item> {
	readonly key: string;
	readonly item: Item;
	/** The server lists it no longer, so `item` is as it was last seen. */
	readonly hasLeft: boolean;
}

interface SteadyRows<Item> {
	readonly rows: readonly SteadyRow<Item>[];
	/** A row that belongs at the top is waiting further down. */
	readonly hasNewFirst: boolean;
	readonly hold: () => void;
	/** Follows the server's order, up to and including the next load. */
	readonly release: () => void;
}

function keepPlaces<Item>(
	shown: readonly SteadyRow<Item>[],
	listed: readonly SteadyRow<Item>[],
	hasNextPage: boolean,
): SteadyRow<Item>[] {
	// A row after the last one listed may only have moved to the next page.
	const end = hasNextPage ? shown.findIndex(({ key }) => key === listed.at(-1)?.key) : -1;
	const earlier = shown.map((row, at) => (end >= 0 && at > end ? row : { ...row, hasLeft: true }));
	// A key keeps its first place in a map, and takes its last value.
	const rows = [...earlier, ...listed];
	return [...new Map(rows.map((row) => [row.key, row])).values()];
}

/**
 * Keeps a list from moving under a finger. From its first load or touch until it is out of sight,
 * each row keeps its place, also after leaving the list, and new rows join at the end.
 */
export function useSteadyRows<Item>(
	{ items, query }: Paged<Item>,
	keyOf: (item: Item) => string,
	isGrowing: boolean,
	filter: string | undefined,
): SteadyRows<Item> {
	const canHold = useIsFocused() && !query.isPlaceholderData && !isGrowing;
	const loadedAt = query.dataUpdatedAt;
	const listed = items.map((item) => ({ key: keyOf(item), item, hasLeft: false }));
	const released = { filter, items, loadedAt, rows: keepPlaces([], listed, false), isHeld: false };
	const [shown, setShown] = useState(released);

	const hasLoaded = loadedAt !== shown.loadedAt;
	if (filter !== shown.filter || (!canHold && shown.isHeld)) setShown(released);
	else if (hasLoaded || items !== shown.items) {
		setShown(
			shown.isHeld
				? { ...released, rows: keepPlaces(shown.rows, listed, query.hasNextPage), isHeld: true }
				: { ...released, isHeld: canHold && hasLoaded },
		);
	}

	const touchedAt = useRef(0);
	const release = (): void => setShown(released);
	useEffect(() =>
		focusManager.subscribe(() => Date.now() - touchedAt.current > AT_WORK_MS && release()),
	);

	return {
		rows: shown.rows,
		hasNewFirst: shown.rows.find(({ hasLeft }) => !hasLeft)?.key !== listed[0]?.key,
		release,
		hold() {
			touchedAt.current = Date.now();
			setShown((now) => (now.isHeld ? now : { ...now, isHeld: true }));
		},
	};
}
