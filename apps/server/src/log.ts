import { pino, type DestinationStream, type Logger } from 'pino';

// A database or parser error carries the query's parameters or the request's body as properties.
function withoutPayload(error: unknown): object {
	if (!(error instanceof Error)) return { type: typeof error };
	const { name, message, stack, code } = error as NodeJS.ErrnoException;
	return { type: name, code, message, stack };
}

export function createLog(destination?: DestinationStream): Logger {
	return pino({ serializers: { err: withoutPayload } }, destination);
}
