import { showsResults, statusAt } from '@quorate/core';
import type { IRouter } from 'express';
import type { Context } from '../context';
import { signedIn } from '../http/authentication';
import { isInsider, visibleElection } from '../http/election-access';
import { pathId } from '../http/input';
import { Refusal } from '../http/refusal';
import { LiveResults } from './live-results';
import { presentResult } from './present-result';

export function addResultRoutes(app: IRouter, context: Context): void {
	const { store, clock } = context;
	const live = new LiveResults(context);

	app.get('/elections/:id/results', async (req, res) => {
		const account = await signedIn(context, req);
		const election = await visibleElection(store, account, pathId(req.params.id));
		if (!isInsider(account, election)) throw new Refusal('not_admitted');
		const status = statusAt(election, clock.now());
		if (!showsResults(status, election.resultVisibility)) throw new Refusal('results_hidden');

		const result =
			status === 'open' ? await live.of(election) : await store.results.find(election.id);
		if (result && (result.final || status === 'open')) {
			res.json(await presentResult(store, election, result));
		} else {
			res.status(202).set('Retry-After', '1').json({ electionId: election.id, counting: true });
		}
	});
}
