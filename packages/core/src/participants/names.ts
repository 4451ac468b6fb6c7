import { lookKey } from '../text/text';

const NUMBERED = /^(.+)\(([2-9]|[1-9]\d{1,2})\)$/;

export interface NameClaim {
	readonly key: string;
	readonly number: number;
}

/** "Ana" claims to be the first Ana, and "Ana (2)" the second, so typing a number copies nobody. */
export function nameClaim(name: string): NameClaim {
	const look = lookKey(name);
	const [, key = look, number = '1'] = NUMBERED.exec(look) ?? [];
	return { key, number: Number(number) };
}

/** The name as an election shows it for the person who got this number. */
export function numberedName(name: string, number: number): string {
	const claim = nameClaim(name);
	if (number === claim.number) return name;
	const base = claim.number === 1 ? name : name.slice(0, name.lastIndexOf('(')).trimEnd();
	return `${base} (${number})`;
}
