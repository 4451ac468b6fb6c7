import { fileURLToPath } from 'node:url';
import { deriveKeys } from './crypto/keys';
import { openDatabase } from './database/data-source';
import { loadEnvFile } from './env-file';
import { decodeOnlyJpeg } from './features/accounts/selfie-upload';
import { createLog } from './log';
import { gatewaySender } from './messaging/sms-gateway';
import { smtpSender } from './messaging/smtp';
import { startServer } from './server';
import { readSettings, SettingsError } from './settings';

async function serveUntilSignalled(): Promise<void> {
	decodeOnlyJpeg();
	loadEnvFile();
	const settings = readSettings(process.env);
	const { SMTP_URL, MAIL_FROM, OPERATOR_EMAIL, HOST, PORT } = settings;
	const keys = deriveKeys(settings.SERVER_SECRET);
	const log = createLog();
	const database = await openDatabase(settings.DATABASE_URL, keys);
	const context = {
		settings,
		keys,
		log,
		store: database.store,
		webAppFolder: fileURLToPath(new URL('../../web/dist', import.meta.url)),
		clock: { now: (): Date => new Date() },
		sms: gatewaySender(settings.SMS_GATEWAY_URL, settings.SMS_SUCCESS_PATTERN),
		mail:
			SMTP_URL && MAIL_FROM && OPERATOR_EMAIL
				? smtpSender(SMTP_URL, MAIL_FROM, OPERATOR_EMAIL)
				: null,
	};
	const server = await startServer(context, HOST, PORT).catch((error: Error) => {
		throw new SettingsError(`HOST and PORT cannot be listened on: ${error.message}`);
	});

	// The handlers stay, because npm passes on a signal that the terminal has already sent.
	const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
	log.info({ host: HOST, port: server.port }, 'Listening');
	await signalled;
	log.info('Stopping');
	await server.stop();
	await database.close();
}

try {
	await serveUntilSignalled();
} catch (error) {
	if (!(error instanceof SettingsError)) throw error;
	console.error(`Quorate cannot start.\n${error.message}`);
	process.exit(1);
}
