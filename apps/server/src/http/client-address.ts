import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { ClientAddress } from '../domain/quotas';

/** One IPv6 device holds a whole /64, and one subscriber can hold a /48. */
export function clientAddress({ ip = '' }: Pick<Request, 'ip'>): ClientAddress {
	if (!ipaddr.isValid(ip)) return { host: ip, range: ip };
	const bytes = ipaddr.process(ip).toByteArray();
	return { host: bytes.slice(0, 8).join('.'), range: bytes.slice(0, 6).join('.') };
}
