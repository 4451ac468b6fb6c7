import { showsResults, statusAt } from '@quorate/core';
import { Router } from 'express';
import type { Context } from '../../context';
import { isInsider, visibleElection } from '../../domain/access';
import { staysHidden } from '../../domain/ballot-box/count';
import { LiveResults } from '../../domain/ballot-box/live-results';
import { presentResult } from '../../domain/present-result';
import { Refusal } from '../../domain/refusal';
import { signedIn } from '../../http/authentication';
import { pathId } from '../../http/input';

export function resultRoutes(context: Context): Router {
	const router = Router();
	const { store, clock } = context;
	const live = new LiveResults(context);

	router.get('/elections/:id/results', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await visibleElection(store, account, pathId(req.params.id));
		if (!isInsider(election)) throw new Refusal('not_admitted');
		const status = statusAt(election, clock.now());
		if (!showsResults(status, election.resultVisibility) || staysHidden(election)) {
			throw new Refusal('results_hidden');
		}

		const result =
			status === 'open' ? await live.of(election) : await store.results.find(election.id);
		if (result && (result.final || status === 'open')) {
			const winnerLimit = req.query.winners === 'all' ? Infinity : undefined;
			res.json(await presentResult(store, election, result, winnerLimit));
		} else {
			res.status(202).set('Retry-After', '1').json({ electionId: election.id, counting: true });
		}
	});

	return router;
}
