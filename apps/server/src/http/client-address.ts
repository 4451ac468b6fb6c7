import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber holds a whole /64, which counts as one address. */
export function clientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
	if (!ipaddr.isValid(ip)) return ip;
	return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
