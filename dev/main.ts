import { createServer } from 'vite';
import { openDatabase } from '../apps/server/src/database/data-source';
import { startServer } from '../apps/server/src/server';
import { seedSamples } from './samples/seed';
import { devDatabaseUrl, ensureDatabase, explainDatabaseFailure } from './server/local-database';
import { panelRoutes } from './server/panel-routes';
import { servedPreview } from './server/preview-config';
import { DEV_KEYS, standInContext } from './server/stand-in-context';

const API_PORT = 4000;
const PREVIEW_PORT = 5173;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function quit({ message }: Pick<Error, 'message'>): never {
	console.error(message);
	process.exit(1);
}

// Read before .env is loaded: only the command line opens the dev server to the local network.
const host = process.env.HOST || '127.0.0.1';
const databaseUrl = devDatabaseUrl();
await ensureDatabase(databaseUrl).catch((error) =>
	quit({ message: explainDatabaseFailure(error) }),
);
const database = await openDatabase(databaseUrl, DEV_KEYS).catch(quit);

const context = standInContext(database.store, { PUBLIC_URL: PREVIEW_URL });
const api = await startServer(context, host, API_PORT).catch(quit);
await seedSamples(context, api.scheduler, API_URL);
context.sms.texts.length = 0;
context.sms.onText = ({ to, text }) => console.log(`Text to ${to}: ${text}`);

const preview = await createServer(
	servedPreview('development', PREVIEW_PORT, API_URL, panelRoutes(context)),
);
await preview.listen().catch(quit);
console.log(
	`\nQuorate is running. Open ${PREVIEW_URL}\nThe API listens on ${host}:${API_PORT}. Ctrl-C stops both.\n`,
);
