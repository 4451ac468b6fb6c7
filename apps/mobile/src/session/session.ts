import { parseInviteCode, TIMING, type SignIn, type Tokens, type User } from '@quorate/core';
import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import type { Device, KeyValueStorage } from '../device/device';
import { ApiClient } from './api-client';
import type { Connection } from './connection';
import { Observable } from './observable';
import { createQueryClient } from './query-cache';
import {
	CodeStepSchema,
	EndingSchema,
	TokensSchema,
	UserSchema,
	type CodeStep,
	type Ending,
} from './schemas';
import { readStored } from './stored';
import { StoredValue } from './stored-value';

const USER_KEY = 'user';

/** All that belongs to one sign-in. The next person on this phone gets a new one. */
export interface SignedIn {
	/** As last stored. `useMe` has the current one. */
	readonly user: User;
	/** False when the sign-in was restored at launch. */
	readonly isNew: boolean;
	readonly api: ApiClient;
	readonly queryClient: QueryClient;
	/** Kept when the sign-in expires, until someone else signs in. */
	readonly storage: Omit<KeyValueStorage, 'clear'>;
	readonly rememberUser: (user: User) => Promise<void>;
}

function readLiveCodeStep(stored: string): CodeStep | null {
	const step = readStored(CodeStepSchema, stored);
	return step && Math.abs(Date.now() - step.resendAt) < TIMING.signInCodeLifeMs ? step : null;
}

export class Session {
	/** Undefined until `restore` has read the phone's storage. */
	readonly current = new Observable<SignedIn | null | undefined>(undefined);
	/** The code of an invitation that has been neither accepted nor dismissed. */
	readonly heldInvite: StoredValue<string>;
	readonly codeStep: StoredValue<CodeStep>;
	readonly ending: StoredValue<Ending>;
	private expiredUser: User | null = null;

	constructor(
		private readonly device: Pick<Device, 'storage' | 'tokenVault'>,
		private readonly connection: Connection,
	) {
		this.heldInvite = new StoredValue(device.storage, 'pending-invite', parseInviteCode);
		this.codeStep = new StoredValue(device.storage, 'code-step', readLiveCodeStep);
		this.ending = new StoredValue(device.storage, 'ending', (stored) =>
			v.is(EndingSchema, stored) ? stored : null,
		);
	}

	/** The number of the person whose sign-in expired here. */
	get expiredPhone(): string | undefined {
		return this.expiredUser?.phone;
	}

	async restore(): Promise<void> {
		const [{ user, tokens }] = await Promise.all([
			this.readSignIn(),
			...[this.heldInvite, this.codeStep, this.ending].map((value) => value.restore()),
		]);
		this.expiredUser = tokens ? null : user;
		// iOS keeps the Keychain when an app is removed, so tokens alone are no sign-in.
		this.current.set(tokens && user && this.open(tokens, user, false));
	}

	/** Takes over a sign-in or a sign-out that another tab has stored. */
	async followStorage(): Promise<void> {
		const { user, tokens } = await this.readSignIn();
		if ((tokens ? user?.id : undefined) === this.current.get()?.user.id) return;
		await this.restore();
		this.codeStep.set(null);
	}

	async begin({ user, ...tokens }: SignIn): Promise<void> {
		const { storage, tokenVault } = this.device;
		if ((await this.readSignIn()).user?.id !== user.id) {
			await storage.clear();
			this.heldInvite.save();
		}
		await tokenVault.write(JSON.stringify(tokens));
		await storage.setItem(USER_KEY, JSON.stringify(user));
		this.codeStep.set(null);
		this.ending.set(null);
		this.current.set(this.open(tokens, user, true));
	}

	/** Signs out, and leaves nothing of the person on this phone. */
	async end(ending: 'deleted' | null = null): Promise<void> {
		this.expiredUser = null;
		this.heldInvite.set(null);
		this.ending.set(ending);
		this.current.set(null);
		await Promise.all([this.device.tokenVault.clear(), this.device.storage.clear()]);
	}

	/** Has the sign-in screen say what the expiry interrupted. */
	explainExpiry(ending: Exclude<Ending, 'expired' | 'deleted'>): void {
		if (this.ending.get() === 'expired') this.ending.set(ending);
	}

	private async expire(user: User): Promise<void> {
		this.expiredUser = user;
		this.ending.set('expired');
		this.current.set(null);
		await this.device.tokenVault.clear();
	}

	// What cannot be read leads to the sign-in screen, not to a blank one.
	private async readSignIn(): Promise<{ user: User | null; tokens: Tokens | null }> {
		const [user, tokens] = await Promise.all([
			this.device.storage.getItem(USER_KEY).catch(() => null),
			this.device.tokenVault.read().catch(() => null),
		]);
		return { user: readStored(UserSchema, user), tokens: readStored(TokensSchema, tokens) };
	}

	private open(tokens: Tokens, user: User, isNew: boolean): SignedIn {
		const { storage, tokenVault } = this.device;
		const isCurrent = (): boolean => this.current.get() === signedIn;
		// A reply or a delayed save that lands after sign-out must write nothing.
		const whileCurrent = async (write: () => Promise<void>): Promise<void> => {
			if (isCurrent()) await write();
		};
		const own = (key: string): string => `${user.id}:${key}`;
		const signedIn: SignedIn = {
			user,
			isNew,
			queryClient: createQueryClient(),
			api: new ApiClient(this.connection, tokens, {
				readTokens: async () => {
					const stored = await this.readSignIn();
					return isCurrent() && stored.user?.id === user.id ? stored.tokens : null;
				},
				onRefreshed: (fresh) => whileCurrent(() => tokenVault.write(JSON.stringify(fresh))),
				onEnded: async (why) => {
					const stored = await this.readSignIn();
					if (!isCurrent()) return;
					// Another tab has signed out, and the storage may be someone else's by now.
					if (stored.user?.id !== user.id) await this.restore();
					else await (why === 'deleted' ? this.end(why) : this.expire(user));
				},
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
