import { parseInviteCode } from '@quorate/core';
import { Router, type ErrorRequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import { join } from 'node:path';
import type { Context } from '../../context';
import { Refusal } from '../../domain/refusal';
import { androidAssetLinks, appleAssociation } from './app-links';
import { BROKEN_LINK, invitation, WELCOME } from './notices';
import { pageHeaders, pageWith, withoutScript } from './page';

// An asset's name changes with its content.
const KEEP_FOR_GOOD = 'public, max-age=31536000, immutable';

/** A bad Range or If-Match fails after the file's headers are set, and no cache may keep that answer. */
const refuseAsset: ErrorRequestHandler = (_error, _req, res, next) => {
	res.removeHeader('Content-Encoding');
	res.type('json').setHeader('Cache-Control', 'no-store');
	next(new Refusal('not_found'));
};

export function webAppRoutes(context: Context): Router {
	const { settings, webAppFolder } = context;
	const router = Router();

	router.get('/', pageHeaders, async (_req, res) => {
		res.send(await pageWith(context, WELCOME));
	});
	router.get('/i/:code', pageHeaders, async (req, res) => {
		// Messaging apps often take the sentence's punctuation into the link.
		const code = parseInviteCode(req.params.code.replace(/\p{P}+$/u, ''));
		if (code) res.send(await pageWith(context, invitation(settings, code)));
		else res.status(404).send(withoutScript(await pageWith(context, BROKEN_LINK)));
	});
	router.use(
		'/assets',
		servePrecompressed(join(webAppFolder, 'assets'), {
			enableBrotli: true,
			orderPreference: ['br'],
			index: false,
			serveStatic: {
				redirect: false,
				setHeaders: (res) => res.setHeader('Cache-Control', KEEP_FOR_GOOD),
			},
		}),
		refuseAsset,
	);

	router.get('/.well-known/apple-app-site-association', (_req, res) => {
		res.json(appleAssociation(settings));
	});
	router.get('/.well-known/assetlinks.json', (_req, res) => {
		res.json(androidAssetLinks(settings));
	});
	return router;
}
