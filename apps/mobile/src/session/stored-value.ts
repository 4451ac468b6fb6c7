import type { KeyValueStorage } from '../device/device';
import { Observable } from './observable';

/** A value that outlasts a restart. It goes on working in memory when the storage fails. */
export class StoredValue<T extends string | object> extends Observable<T | null> {
	constructor(
		private readonly storage: KeyValueStorage,
		private readonly key: string,
		private readonly read: (stored: string) => T | null,
	) {
		super(null);
	}

	async restore(): Promise<void> {
		const stored = await this.storage.getItem(this.key).catch(() => null);
		super.set(stored === null ? null : this.read(stored));
	}

	override set(value: T | null): void {
		super.set(value);
		this.save();
	}

	save(): void {
		const value = this.get();
		const saving =
			value === null
				? this.storage.removeItem(this.key)
				: this.storage.setItem(this.key, typeof value === 'string' ? value : JSON.stringify(value));
		saving.catch(() => {});
	}
}
