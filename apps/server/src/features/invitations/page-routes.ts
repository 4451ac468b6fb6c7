import { parseInviteCode } from '@quorate/core';
import { Router } from 'express';
import helmet from 'helmet';
import type { Context } from '../../context';
import { BROKEN_LINK_PAGE, invitePage } from './invite-page';

export function invitePageRoutes(context: Context): Router {
	const router = Router();
	// The only answer that a browser renders, so the only one that needs all of helmet's headers.
	router.use('/i', helmet());
	router.get('/i/:code', (req, res) => {
		// Messaging apps often take the sentence's punctuation into the link.
		const code = parseInviteCode(req.params.code.replace(/\p{P}+$/u, ''));
		if (code) res.send(invitePage(context, code));
		else res.status(404).send(BROKEN_LINK_PAGE);
	});
	return router;
}
