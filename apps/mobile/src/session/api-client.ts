import type { Tokens } from '@quorate/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Connection } from './connection';
import { failedWith } from './failure';

interface SignInKeeper {
	/** This person's stored tokens, which another tab may have renewed. */
	readTokens(): Promise<Tokens | null>;
	onRefreshed(tokens: Tokens): Promise<void>;
	onEnded(why: 'expired' | 'deleted'): Promise<void>;
}

/** Calls the API as one signed-in person. */
export class ApiClient {
	private refreshing: Promise<void> | null = null;
	private mayBeStale = false;

	constructor(
		private readonly connection: Connection,
		private tokens: Tokens,
		private readonly keeper: SignInKeeper,
	) {}

	async send<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
		const tried = this.tokens.refreshToken;
		try {
			return await this.sendWithToken(request);
		} catch (error) {
			if (!failedWith(error, 'signed_out')) throw error;
		}
		// Requests that fail together share one refresh, and a late 401 needs none.
		if (this.tokens.refreshToken === tried) {
			await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
		}
		return this.mayBeStale ? this.send(request) : this.sendWithToken(request);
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

	async delete(url: string): Promise<void> {
		await this.send({ method: 'delete', url });
	}

	private sendWithToken<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
		const headers = { ...request.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
		return this.connection.send({ ...request, headers });
	}

	private async refresh(): Promise<void> {
		const { accessToken, refreshToken } = this.tokens;
		// Presenting a token that another tab has moved on from would end the sign-in for both.
		this.tokens = (await this.keeper.readTokens()) ?? this.tokens;
		this.mayBeStale = this.tokens.refreshToken !== refreshToken;
		if (this.mayBeStale) return;
		try {
			const { data } = await this.connection.send<Tokens>({
				method: 'post',
				url: '/auth/refresh',
				data: { refreshToken, lastAccessToken: accessToken },
			});
			await this.keeper.onRefreshed(data);
			this.tokens = data;
		} catch (error) {
			// Only the server's own refusal signs someone out, never a bad network.
			if (failedWith(error, 'signed_out')) await this.keeper.onEnded('expired');
			if (failedWith(error, 'account_deleted')) await this.keeper.onEnded('deleted');
			throw error;
		}
	}
}
