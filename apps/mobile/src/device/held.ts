/** Lets screens overlap in their use of one switch: it is on until the last of them lets go. */
export function whileHeld(turnOn: () => () => void): () => () => void {
	const holders = new Set<symbol>();
	let turnOff: () => void;
	return () => {
		const holder = Symbol();
		if (holders.add(holder).size === 1) turnOff = turnOn();
		return () => {
			if (holders.delete(holder) && holders.size === 0) turnOff();
		};
	};
}
