import { SECOND } from '@quorate/core';
import { useEffect, useReducer } from 'react';
import { useServices } from '../session/services';

/** A reading of the server's clock. It is taken every second, and renders only when it differs. */
export function useServerTime<T extends string | number | boolean>(read: (now: number) => T): T {
	const { connection } = useServices();
	const reading = read(connection.now());
	const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
	useEffect(() => {
		const timer = setInterval(() => read(connection.now()) !== reading && renderAgain(), SECOND);
		return () => clearInterval(timer);
	});
	return reading;
}
