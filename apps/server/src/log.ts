import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_UNREAD_BYTES = 1024 * 1024;

// A database or parser error carries the query's parameters or the request's body as properties.
function withoutPayload(error: unknown): object {
	if (!(error instanceof Error)) return { type: typeof error };
	const { name, message, stack, code } = error as NodeJS.ErrnoException;
	return { type: name, code, message, stack };
}

/** Drops lines while the disk is full or nobody reads them. pino's own writer would end the vote. */
function standardOutput(): DestinationStream {
	const stdout = process.stdout.on('error', () => {});
	return {
		write(line) {
			if (stdout.writableLength < MAX_UNREAD_BYTES) stdout.write(line);
		},
	};
}

export function createLog(destination: DestinationStream = standardOutput()): Logger {
	return pino({ serializers: { err: withoutPayload } }, destination);
}
