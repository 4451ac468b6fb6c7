import type { Row } from './types';

interface Property {
	readonly line: number;
	readonly name: string;
	readonly parameters: string;
	value: string;
}

const LONGEST_LINE = 1000;
const PROPERTY = /^(?:\w+\.)?([\w-]+)([^:]*):(.*)$/;

const isQuotedPrintable = ({ parameters }: Property): boolean =>
	/quoted-printable/i.test(parameters);

function decoded(property: Property | undefined): string {
	if (!property || !isQuotedPrintable(property)) return property?.value ?? '';
	try {
		return decodeURIComponent(property.value.replace(/%/g, '%25').replace(/=/g, '%'));
	} catch {
		return '';
	}
}

function cardRow(firstLine: number, properties: readonly Property[]): Row<string> {
	const named = (wanted: string): Property[] => properties.filter(({ name }) => name === wanted);
	const isMobile = ({ parameters }: Property): boolean => /cell|mobile|iphone/i.test(parameters);
	const phones = named('TEL').filter(({ parameters }) => !/fax/i.test(parameters));
	const numbers = [...phones.filter(isMobile), ...phones.filter((phone) => !isMobile(phone))];
	const [fullName] = named('FN');
	const [family = '', given = ''] = decoded(named('N')[0]).split(';');
	const name = (decoded(fullName) || `${given} ${family}`).replace(/\\(.)/g, '$1');
	return {
		line: (numbers[0] ?? fullName)?.line ?? firstLine,
		cells: [...numbers.map(decoded), name],
		isCard: true,
	};
}

/** Makes a row of each vCard, and blanks its lines in `rest`. */
export function takeCards(lines: readonly string[]): { cards: Row<string>[]; rest: string[] } {
	const cards: { line: number; properties: Property[] }[] = [];
	let open: Property[] | null = null;
	const rest = lines.map((text, index) => {
		const line = index + 1;
		if (/^\s*BEGIN:VCARD/i.test(text)) cards.push({ line, properties: (open = []) });
		if (!open) return text;
		const last = open.at(-1);
		const [, name = '', parameters = '', value = ''] =
			PROPERTY.exec(text.slice(0, LONGEST_LINE)) ?? [];
		if (/^\s*END:VCARD/i.test(text)) open = null;
		// A long value goes on in the next line, in either of two ways.
		else if (last && isQuotedPrintable(last) && last.value.endsWith('=')) {
			last.value = (last.value.slice(0, -1) + text).slice(-LONGEST_LINE);
		} else if (last && /^[ \t]/.test(text)) last.value += text.slice(1);
		else open.push({ line, name: name.toUpperCase(), parameters, value });
		return '';
	});
	return { cards: cards.map(({ line, properties }) => cardRow(line, properties)), rest };
}
