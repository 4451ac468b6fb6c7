import { LIMITS, MINUTE, SECOND, TIMING, type Changes, type Following } from '@quorate/core';
import { ApiClient } from '../../session/api-client';
import { Observable } from '../../session/observable';

const TIMEOUT_MS = TIMING.changesHoldMs + 10 * SECOND;
const FIRST_PAUSE_MS = 2 * SECOND;

type Listener = (changes: Changes) => Promise<void>;

/** Keeps one request waiting at the server, which answers it when a followed roll has news. */
export class Follower {
	/** The rolls whose news is arriving. None while waiting fails, so that screens poll instead. */
	readonly rollIds = new Observable<readonly string[]>([]);
	private readonly wanted = new Set<string>();
	private following: Following | undefined;
	private run: { readonly stopper: AbortController; readonly onChange: Listener } | null = null;

	constructor(private readonly api: ApiClient) {}

	start(onChange: Listener): void {
		this.run?.stopper.abort();
		this.run = { stopper: new AbortController(), onChange };
		void this.follow(this.run.stopper.signal, onChange);
	}

	stop(): void {
		this.run?.stopper.abort();
		this.run = null;
		this.rollIds.set([]);
	}

	/** For rolls that were joined or made since the server chose which to follow. */
	add(rollIds: readonly string[]): void {
		const fresh = rollIds.filter(
			(id) => !this.wanted.has(id) && !this.following?.rollIds.includes(id),
		);
		for (const id of fresh) this.wanted.add(id);
		if (fresh.length > 0 && this.run && this.following) this.start(this.run.onChange);
	}

	private request(): Following | undefined {
		if (!this.following) return undefined;
		const rollIds = [...new Set([...this.following.rollIds, ...this.wanted])];
		return { ...this.following, rollIds: rollIds.slice(0, LIMITS.rollsFollowed) };
	}

	private async follow(
		signal: AbortSignal,
		onChange: Listener,
		pauseMs: number = FIRST_PAUSE_MS,
	): Promise<void> {
		const following = this.request();
		if (signal.aborted || following?.rollIds.length === 0) return;
		try {
			const { data } = await this.api.send<Changes>({
				method: 'post',
				url: '/changes',
				data: { following },
				timeout: TIMEOUT_MS,
				signal,
			});
			if (signal.aborted) return;
			await onChange(data);
			this.following = data.following;
			this.rollIds.set(signal.aborted ? [] : data.following.rollIds);
			void this.follow(signal, onChange);
		} catch {
			if (signal.aborted) return;
			this.rollIds.set([]);
			const timer = setTimeout(
				() => void this.follow(signal, onChange, Math.min(2 * pauseMs, MINUTE)),
				pauseMs * (0.5 + Math.random()),
			);
			signal.onabort = () => clearTimeout(timer);
		}
	}
}
