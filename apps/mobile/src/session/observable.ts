import { useSyncExternalStore } from 'react';

/** A value held outside React. */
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

export function useObserved<T>({ subscribe, get }: Observable<T>): T {
	return useSyncExternalStore(subscribe, get);
}
