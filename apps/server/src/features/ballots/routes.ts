import { Router } from 'express';
import type { Context } from '../../context';
import { BallotBox } from '../../domain/ballot-box/ballot-box';
import { readClaims, signedIn } from '../../http/authentication';
import { pathId } from '../../http/input';
import { readFilter, readSlice, TextKey } from '../../http/paging';
import { listCandidates } from './candidates';

export function ballotRoutes(context: Context): Router {
	const router = Router();
	const box = new BallotBox(context);

	router.post('/elections/:id/ballots', async (req, res) => {
		// The box checks the session itself, in the same trip as the cast.
		const claims = readClaims(context, req);
		const { receipt, isNew } = await box.cast({
			...claims,
			electionId: pathId(req.params.id),
			body: req.body ?? {},
		});
		res.status(isNew ? 201 : 200).json(receipt);
	});

	router.get('/elections/:id/candidates', async (req, res) => {
		const account = await signedIn(context, req);
		const { words } = readFilter(req.query);
		const slice = readSlice(req.query.cursor, TextKey);
		res.json(await listCandidates(context, account, pathId(req.params.id), words, slice));
	});

	return router;
}
