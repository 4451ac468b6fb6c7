import { t } from 'i18next';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A name inside a sentence. One written right to left would otherwise turn the figures beside it around. */
export function inSentence(name: string): string {
	return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

/** Such as "Ada, Ben and Cleo". Hermes has no `Intl.ListFormat`. */
export function nameList(names: readonly string[]): string {
	const others = names.map(inSentence);
	const last = others.pop() ?? '';
	return others.length > 0 ? t('verdict.list', { others: others.join(', '), last }) : last;
}
