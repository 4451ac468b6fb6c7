import { SECOND, SERVER_TIME_HEADER } from '@quorate/core';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiFailure } from './failure';
import { Observable } from './observable';

const TIMEOUT_MS = 15 * SECOND;

/** The line to the server: sends requests, and learns from each whether it answers and what time it has. */
export class Connection {
	readonly reachable = new Observable(true);
	/** How far the server's clock is ahead of this phone's. Null until that is known. */
	readonly clockOffsetMs = new Observable<number | null>(null);
	private readonly http: AxiosInstance;

	constructor(readonly serverUrl: string) {
		this.http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });
	}

	/** The server's clock, which decides when voting opens and closes. */
	now(): number {
		return Date.now() + (this.clockOffsetMs.get() ?? 0);
	}

	async send<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
		const sentAt = Date.now();
		const response = await this.http.request(request).catch(() => undefined);
		const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
		// An answer without the header is a proxy's or a Wi-Fi login page's, whatever its status.
		if (!response || !serverTime) {
			// A held request can be called off, or cut by a proxy, with the server still there.
			if (!request.signal) this.reachable.set(false);
			throw new ApiFailure();
		}
		const failure = response.status >= 400 ? new ApiFailure(response) : null;
		this.reachable.set(failure?.code !== 'unavailable');
		this.syncClock(serverTime, sentAt);
		if (failure) throw failure;
		return response as AxiosResponse<T>;
	}

	// The server read its clock between sending and now. A slow answer must not undo a good estimate.
	private syncClock(serverTime: number, sentAt: number): void {
		const least = serverTime - Date.now();
		const most = serverTime - sentAt;
		const estimate = this.clockOffsetMs.get() ?? 0;
		this.clockOffsetMs.set(estimate < least || estimate > most ? least : estimate);
	}
}
