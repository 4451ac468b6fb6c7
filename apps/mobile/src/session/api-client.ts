import type { Tokens } from '@quorate/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Connection } from './connection';
import { failedWith } from './failure';

interface SignInEvents {
	onRefreshed(tokens: Tokens): Promise<void>;
	onEnded(): void;
}

/** Calls the API as one signed-in person. */
export class ApiClient {
	private refreshing: Promise<void> | null = null;

	constructor(
		private readonly connection: Connection,
		private tokens: Tokens,
		private readonly events: SignInEvents,
	) {}

	async send<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
		const tried = this.tokens;
		try {
			return await this.sendWithToken(request);
		} catch (error) {
			if (!failedWith(error, 'signed_out')) throw error;
		}
		// Requests that fail together share one refresh, and a late 401 needs none.
		if (this.tokens === tried) {
			await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
		}
		return this.sendWithToken(request);
	}

	async get<T>(url: string, params?: object): Promise<T> {
		return (await this.send<T>({ url, params })).data;
	}

	async post<T>(url: string, data?: unknown): Promise<T> {
		return (await this.send<T>({ method: 'post', url, data })).data;
	}

	async patch<T>(url: string, data: unknown): Promise<T> {
		return (await this.send<T>({ method: 'patch', url, data })).data;
	}

	private sendWithToken<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
		const headers = { ...request.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
		return this.connection.send({ ...request, headers });
	}

	private async refresh(): Promise<void> {
		try {
			const { data } = await this.connection.send<Tokens>({
				method: 'post',
				url: '/auth/refresh',
				data: { refreshToken: this.tokens.refreshToken },
			});
			await this.events.onRefreshed(data);
			this.tokens = data;
		} catch (error) {
			// Only the server's own refusal signs someone out, never a bad network.
			if (failedWith(error, 'signed_out')) this.events.onEnded();
			throw error;
		}
	}
}
