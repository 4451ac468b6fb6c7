import { toMillis } from '@quorate/core';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useMarkRead, type Alerts } from '../api/alerts';
import { useServices } from '../session/services';

/** Being on a screen of an election or group reads its alerts, also those that came meanwhile. */
export function useReadOnVisit({ items }: Alerts): void {
	const { connection } = useServices();
	const markRead = useMarkRead().mutate;
	const shownId = useNavigationState(({ routes, index }) => {
		const params: { electionId?: string; groupId?: string } = routes[index]?.params ?? {};
		return params.electionId ?? params.groupId;
	});
	const seenUntil = useRef(new Map<string | null, number>());
	const markedAt = useRef(new Map<string, string>());

	useEffect(() => {
		if (!shownId) return;
		const seen = seenUntil.current.set(shownId, Infinity);
		return () => void seen.set(shownId, connection.now());
	}, [shownId, connection]);

	useEffect(() => {
		for (const { id, read, createdAt, electionId, groupId } of items) {
			const isSeen = toMillis(createdAt) <= (seenUntil.current.get(electionId ?? groupId) ?? 0);
			if (read || !isSeen || markedAt.current.get(id) === createdAt) continue;
			markedAt.current.set(id, createdAt);
			markRead(id);
		}
	}, [items, shownId, markRead]);
}
