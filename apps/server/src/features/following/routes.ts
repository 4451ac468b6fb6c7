import { ChangesRequestSchema, SERVER_TIME_HEADER } from '@quorate/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { readClaims } from '../../http/authentication';
import { parse } from '../../http/input';
import { hasLeft } from '../../http/overload';
import { ChangeFeed } from './changes';
import { Watcher } from './watcher';

export function followingRoutes(context: Context, watcher: Watcher): Router {
	const feed = new ChangeFeed(context, watcher);
	return Router().post('/changes', async (req, res) => {
		const follower = { ...readClaims(context, req), hasLeft: () => hasLeft(req) };
		const changes = await feed
			.next(follower, parse(ChangesRequestSchema, req.body).following)
			// The time of arrival would set a phone's clock back by the wait.
			.finally(() => res.setHeader(SERVER_TIME_HEADER, context.clock.now().getTime()));
		res.json(changes);
	});
}
