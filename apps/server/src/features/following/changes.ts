import {
	LIMITS,
	SECOND,
	TIMING,
	toIso,
	type Change,
	type Changes,
	type Following,
	type Group,
	type Result,
} from '@quorate/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { Claims } from '../../crypto/access-token';
import { isInsider, isVisible } from '../../domain/access';
import { accountOf } from '../../domain/account';
import { presentElection } from '../../domain/present-election';
import { presentGroup } from '../../domain/present-group';
import { presentResult } from '../../domain/present-result';
import { Refusal } from '../../domain/refusal';
import type { ElectionView } from '../../store/elections';
import type { GroupMark, Marks } from './marks';
import type { Watcher } from './watcher';

// Turnout moves with every ballot, so a phone hears of it only about this often.
const TURNOUT_EVERY_MS = TIMING.liveResultsMs;

interface Follower extends Claims {
	readonly hasLeft: () => boolean;
}

/** Holds a phone's request until an election or group that it follows has changed. */
export class ChangeFeed {
	// A whole room asks at once. Kept briefly, because a name in it can be deleted.
	private readonly results = new LRUCache<string, Result, ElectionView>({
		max: 100,
		ttl: 2 * SECOND,
		ignoreFetchAbort: true,
		fetchMethod: async (id, _stale, { context: election }) => {
			const record = await this.context.store.results.find(id);
			return record?.final ? presentResult(this.context.store, election, record) : undefined;
		},
	});

	constructor(
		private readonly context: Context,
		private readonly watcher: Watcher,
	) {}

	async next(follower: Follower, following?: Following | null): Promise<Changes> {
		const { store } = this.context;
		const rollIds =
			following?.rollIds ??
			(await store.following.rollIdsOf(
				(await accountOf(this.context, follower)).id,
				LIMITS.rollsFollowed,
			));
		const seen = new Set(following?.seen.split(' '));
		// Marks of what this user may not see, which wake the request once and are never sent.
		const withheld = new Set<string>();
		const isKnown = (mark: string): boolean => seen.has(mark) || withheld.has(mark);

		const start = performance.now();
		// At random, so that a room that was answered together does not stay in step.
		const turnoutAfterMs = TURNOUT_EVERY_MS * (0.5 + Math.random());
		const holdMs = following ? TIMING.changesHoldMs * (0.8 + 0.1 * Math.random()) : 0;
		const hasWaited = (ms: number): boolean => performance.now() - start >= ms;
		const isNew = ({ stage, turnout }: Marks): boolean =>
			!isKnown(stage) || (!isKnown(turnout) && hasWaited(turnoutAfterMs));
		const isNewInGroup = ({ mark }: GroupMark): boolean => !isKnown(mark);

		for (;;) {
			const reading = await this.watcher.until(
				follower.userId,
				rollIds,
				({ elections, groups }) =>
					follower.hasLeft() ||
					hasWaited(holdMs) ||
					elections.some(isNew) ||
					groups.some(isNewInGroup),
			);
			if (!reading || follower.hasLeft()) throw new Refusal('busy', { retryAfterMs: SECOND });
			const news = [...new Set(reading.elections.filter(isNew))];
			const items = await this.changesTo(news, follower);
			for (const { electionId, stage, turnout } of news) {
				const isTold = items.some(({ election }) => election.id === electionId);
				(isTold ? seen : withheld).add(stage).add(turnout);
			}
			const groupNews = reading.groups.filter(isNewInGroup);
			const groups = await this.groupsOf(groupNews, follower);
			for (const { groupId, mark } of groupNews) {
				(groups.some(({ id }) => id === groupId) ? seen : withheld).add(mark);
			}
			if (items.length + groups.length === 0 && !hasWaited(holdMs)) continue;
			const current = reading.elections
				.flatMap(({ stage, turnout }) => [stage, turnout])
				.concat(reading.groups.map(({ mark }) => mark))
				.filter((mark) => seen.has(mark));
			const lastAlertAt = await store.following.lastAlertAt(follower.sessionId);
			return {
				items,
				groups,
				lastAlertAt: lastAlertAt && toIso(lastAlertAt),
				following: { rollIds, seen: current.join(' ') },
			};
		}
	}

	/** Waiting takes only a signed token. The session and each election's access are checked here. */
	private async changesTo(news: readonly Marks[], claims: Claims): Promise<Change[]> {
		if (news.length === 0) return [];
		const { context } = this;
		const account = await accountOf(context, claims);
		const changes: Change[] = [];
		for (const { electionId, isCounted } of news) {
			const view = await context.store.elections.view(electionId, account.id);
			if (!view || !isVisible(view)) continue;
			const result =
				isCounted && isInsider(view)
					? await this.results.fetch(electionId, { context: view })
					: null;
			changes.push({ election: presentElection(context, view), result: result ?? null });
		}
		return changes;
	}

	private async groupsOf(news: readonly GroupMark[], claims: Claims): Promise<Group[]> {
		if (news.length === 0) return [];
		const { context } = this;
		const account = await accountOf(context, claims);
		const ids = news.map(({ groupId }) => groupId);
		const views = await context.store.groups.views(ids, account.id);
		return views
			.map((view) => presentGroup(context, account, view))
			.filter(({ me, canManage }) => me || canManage);
	}
}
