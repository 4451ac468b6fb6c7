import type { SignIn, Tokens, User } from '@quorate/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Device, KeyValueStorage } from '../device/device';
import { ApiClient } from './api-client';
import type { Connection } from './connection';
import { Observable } from './observable';
import { createQueryClient } from './query-cache';

const USER_KEY = 'user';
const INVITE_KEY = 'pending-invite';

/** All that belongs to one sign-in. The next person on this phone gets a new one. */
export interface SignedIn {
	/** As last stored. `useMe` has the current one. */
	readonly user: User;
	/** False when the sign-in was restored at launch. */
	readonly isNew: boolean;
	readonly api: ApiClient;
	readonly queryClient: QueryClient;
	readonly storage: Omit<KeyValueStorage, 'clear'>;
	readonly rememberUser: (user: User) => Promise<void>;
}

export class Session {
	/** Undefined until `restore` has read the phone's storage. */
	readonly current = new Observable<SignedIn | null | undefined>(undefined);
	private pendingInvite: string | null = null;

	constructor(
		private readonly device: Pick<Device, 'storage' | 'tokenVault'>,
		private readonly connection: Connection,
	) {}

	async restore(): Promise<void> {
		const { storage, tokenVault } = this.device;
		const [tokens, user, invite] = await Promise.all(
			// What cannot be read leads to the sign-in screen, not to a blank one.
			[tokenVault.read(), storage.getItem(USER_KEY), storage.getItem(INVITE_KEY)].map((read) =>
				read.catch(() => null),
			),
		);
		this.pendingInvite = invite ?? null;
		// iOS keeps the Keychain when an app is removed, so tokens alone are no sign-in.
		this.current.set(
			tokens && user
				? this.open(JSON.parse(tokens) as Tokens, JSON.parse(user) as User, false)
				: null,
		);
	}

	async begin({ user, ...tokens }: SignIn): Promise<void> {
		await this.device.tokenVault.write(JSON.stringify(tokens));
		await this.device.storage.setItem(USER_KEY, JSON.stringify(user));
		this.current.set(this.open(tokens, user, true));
	}

	async end(): Promise<void> {
		this.current.set(null);
		this.pendingInvite = null;
		await Promise.all([this.device.tokenVault.clear(), this.device.storage.clear()]);
	}

	/** Keeps an invite code through sign-in and the selfie, also across a restart. */
	holdInvite(code: string): void {
		this.pendingInvite = code;
		void this.device.storage.setItem(INVITE_KEY, code);
	}

	takeInvite(): string | null {
		const code = this.pendingInvite;
		this.pendingInvite = null;
		if (code) void this.device.storage.removeItem(INVITE_KEY);
		return code;
	}

	private open(tokens: Tokens, user: User, isNew: boolean): SignedIn {
		const { storage, tokenVault } = this.device;
		// A reply or a delayed save that lands after sign-out must write nothing.
		const whileCurrent = async (write: () => Promise<void>): Promise<void> => {
			if (this.current.get() === signedIn) await write();
		};
		const own = (key: string): string => `${user.id}:${key}`;
		const signedIn: SignedIn = {
			user,
			isNew,
			queryClient: createQueryClient(),
			api: new ApiClient(this.connection, tokens, {
				onRefreshed: (fresh) => whileCurrent(() => tokenVault.write(JSON.stringify(fresh))),
				onEnded: () => void whileCurrent(() => this.end()),
			}),
			storage: {
				getItem: (key) => storage.getItem(own(key)),
				setItem: (key, value) => whileCurrent(() => storage.setItem(own(key), value)),
				removeItem: (key) => storage.removeItem(own(key)),
				getAllKeys: async () =>
					(await storage.getAllKeys())
						.filter((key) => key.startsWith(own('')))
						.map((key) => key.slice(own('').length)),
			},
			rememberUser: (fresh) => whileCurrent(() => storage.setItem(USER_KEY, JSON.stringify(fresh))),
		};
		return signedIn;
	}
}
