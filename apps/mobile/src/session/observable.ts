/** A value held outside React, in the shape that `useSyncExternalStore` takes. */
export class Observable<T> {
	private readonly listeners = new Set<() => void>();

	constructor(private value: T) {}

	readonly get = (): T => this.value;

	readonly subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	set(value: T): void {
		if (value === this.value) return;
		this.value = value;
		for (const listener of this.listeners) listener();
	}
}
