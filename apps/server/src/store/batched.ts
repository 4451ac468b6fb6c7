import DataLoader from 'dataloader';

const MAX_BATCH = 256;

/**
 * Does the work for all items that arrive with one key in one turn of the event loop together.
 * With `inTurn`, a batch also waits for the one before it, and grows meanwhile.
 */
export function batchedByKey<Item, Outcome>(
	run: (key: string, items: readonly Item[]) => Promise<(Outcome | Error)[]>,
	{ inTurn = false } = {},
): (key: string, item: Item) => Promise<Outcome> {
	const gathering = new Map<string, DataLoader<{ item: Item }, Outcome>>();
	const running = new Map<string, Promise<unknown>>();

	function start(key: string, items: readonly Item[]): Promise<(Outcome | Error)[]> {
		gathering.delete(key);
		if (!inTurn) return run(key, items);
		const batch: Promise<(Outcome | Error)[]> = run(key, items).finally(
			() => running.get(key) === batch && running.delete(key),
		);
		running.set(key, batch);
		return batch;
	}

	function gather(key: string): DataLoader<{ item: Item }, Outcome> {
		function batchScheduleFn(send: () => void): void {
			void Promise.allSettled([running.get(key)]).then(() => setImmediate(send));
		}
		const loader = new DataLoader<{ item: Item }, Outcome>(
			(loads) =>
				start(
					key,
					loads.map(({ item }) => item),
				),
			{
				cache: false,
				maxBatchSize: MAX_BATCH,
				batchScheduleFn,
			},
		);
		gathering.set(key, loader);
		return loader;
	}

	return (key, item) => (gathering.get(key) ?? gather(key)).load({ item });
}
