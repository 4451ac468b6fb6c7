import { SECOND } from '@quorate/core';
import { useEffect, useState } from 'react';
import { useServices } from '../providers/services';

/** A reading of the server's clock. It is taken every second, and renders only when it differs. */
export function useServerTime<T extends string | number | boolean>(read: (now: number) => T): T {
	const { connection } = useServices();
	const reading = read(connection.now());
	const [, setReading] = useState(reading);
	useEffect(() => {
		const timer = setInterval(() => setReading(read(connection.now())), SECOND);
		return () => clearInterval(timer);
	});
	return reading;
}
