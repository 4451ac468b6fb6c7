import fc from 'fast-check';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { expect, test } from 'vitest';
import { correctPeopleList, readingPeopleList, readPeopleList, untextable } from '../src';
import pastedLists from './pasted-lists.json';
import { forAll } from './seeded';

test.each(pastedLists)('$note', ({ text, country, phones, names, problemLines }) => {
	const { people, problems } = readPeopleList(text, country);
	expect(people.map(({ phone }) => phone)).toEqual(phones);
	expect(problems.map(({ line }) => line)).toEqual(problemLines);
	expect(names && people.map(({ name }) => name)).toEqual(names);
});

/** People as their name and last two digits, then problems as their line and reason. */
function summary(text, country = 'GB') {
	const { people, problems } = readPeopleList(text, country);
	return [
		...people.map(({ name, phone }) => `${name ?? '?'} ${phone.slice(-2)}`),
		...problems.map(({ line, reason }) => `${line}:${reason}`),
	].join('; ');
}

// prettier-ignore
test.each([
	['several people on a line', 'Ada 07400 111201, Bo 07400 111202 or 07400 111203', 'Ada 01; Bo 02'],
	['names after their numbers', '07400 111201 Ada; 07400 111202 Bo', 'Ada 01; Bo 02'],
	['labelled numbers', 'Ada Byrne, home: 020 7946 0001, Mobile: 07400 111202, evenings 07400 111203', 'Ada Byrne 02'],
	['names above their numbers', 'Choir\nAda\n07400 111201\n\nBo\nCy\n07400 111203\nDi\n07400 111204\nEd\n07400 111205', 'Ada 01; Cy 03; Di 04; Ed 05; 5:listNumberMissing'],
	['names below their numbers', '07400 111201\nAda\n07400 111202\nBo', 'Ada 01; Bo 02'],
	['subheadings', 'Altos:\nAda 07400 111201\nBo\n\nTenors:\nCy 07400 111203', 'Ada 01; Cy 03; 3:listNumberMissing'],
	['a Markdown table', '| Name | Phone |\n|---|---|\n| Ada | 07400 111201 |', 'Ada 01'],
	['a cell of several lines', 'Name,Notes,Phone\nAda,"Son:\n07400 111299",07400 111201\nBo,,0740 11202', 'Ada 01; 4:phoneInvalid'],
	['a stray quote', '"Ada,07400 111201\nBo,07400 111202', 'Ada 01; Bo 02'],
	['a comma in a name', 'Name,Phone\nByrne, Ada,07400 111201\n"Chen, Bo",07400 111202', 'Byrne Ada 01; Chen, Bo 02'],
	['an emergency contact', 'Name,Emergency phone,Phone\nAda,07400 111299,07400 111201\nBo,07400 111298,', 'Ada 01; 3:listNumberMissing'],
	['a calling code of its own', 'Name,Country code,Phone\nAda,49,0151 23456701\nBo,+1,201 555 0123', 'Ada 01; Bo 23'],
	['a second table', 'Name,Phone\nAda,07400 111201\nMobile,Name\n07400 111202,Bo', 'Ada 01; Bo 02'],
	['two tables side by side', 'Name\tMobile\t\tName\tMobile\nAda\t07400 111201\t\tBo\t07400 111202\nCy\t\t\tDi\t07400 111204\nEd\t07400 111205', 'Ada 01; Bo 02; Di 04; Ed 05; 3:listNumberMissing'],
	['numbered tables side by side', 'No,Player,Tel,No,Player,Tel\n1,Ada,07400 111201,3,Bo,07400 111202\n2,Cy,07400 111203,4,,', 'Ada 01; Bo 02; Cy 03'],
	['tables side by side under their own titles', 'Altos,Mobile,,Tenors,Mobile\nAda,,,Bo,07400 111202\nCy,07400 111203,,,', '2:listOwnerUnclear; 3:listOwnerUnclear'],
	['a proxy whose phone has no heading', 'Name,Mobile,Proxy,\nAda,07400 111201,Al,07400 111299', 'Ada 01'],
	["a next of kin's phone under the same heading", 'Name,Phone,Next of kin,Phone\nAda,07400 111201,Al,07400 111299\nBo,,Bea,07400 111298', 'Ada 01; 3:listNumberMissing'],
	["a spouse's phone", 'Name,Cell,Spouse cell\nAda,07400 111201,07400 111299\nBo,,07400 111298', 'Ada 01; 3:listNumberMissing'],
	['two phones, which are no second table', 'Name,Phone 1,Phone 2\nAda,07400 111201,07400 111202', 'Ada 01'],
	['a flat or a title before the name', '12a\tMr\tAda\tByrne\t07400 111201\nFlat 3\tDr.\tBo\tChen\t07400 111202', 'Ada Byrne 01; Bo Chen 02'],
	['an office before the name', 'Role,Who,Mobile\nChair,Ada Byrne,07400 111201', 'Ada Byrne 01'],
	['a list quoted in an e-mail', '> 1) Ada 07400 111201\n> 2) Bo 07400 111202', 'Ada 01; Bo 02'],
	['a line added under a table', 'Name\tPhone\nAda\t07400 111201\nBo +44 7400 111202', 'Ada 01; Bo 02'],
	['a name that is also a heading', 'Ada,07400 111201\nCharles Handy,\nCy,07400 111203', 'Ada 01; Cy 03; 2:listNumberMissing'],
	['numbers shown as amounts', 'Ada\t7,400,111,201\nBo\t7400111202.0\nCy\t4.47400111203E+11\nDi\t4,474E+11', 'Ada 01; Bo 02; Cy 03; 4:listRounded'],
	['a digit too many, which Russia would take', 'Ada 79001234567', '1:listPlusMissing'],
	['a chat export', '[03/04/2026, 18:02:11] Ada: 07400 111201\n[03/04/2026, 18:05:40] Bo: wa.me/447400111202', 'Ada 01; Bo 02'],
	['numbers that get no text', 'Ada 020 7946 0001\nBo 0909 879 0001', '1:phoneLandline; 2:phonePremium'],
	['names alone', 'Ada\nBo', '1:listNumberMissing; 2:listNumberMissing'],
	['a landline that ends in a mobile', 'Anna 030 1712345601', '1:phoneLandline', 'DE'],
	['a row number among pairs of digits', 'Anna 21 20 12 34 01', '1:phoneInvalid', 'DK'],
	['pairs of digits that come out even', '20 12 34 11 20 12 34 12', '? 11; ? 12', 'DK'],
	['pairs of digits that do not', '20 12 34 20 12 34 12 20 12 34 13', '1:phoneInvalid', 'DK'],
	['dates without dots', 'Anna;21111972;40550102\nBo;30041985;40550103', 'Anna 02; Bo 03', 'DK'],
	['an id beside a mistyped phone', 'Ada,2023456789,(201) 555-0123\nBo,2024567890,(201) 555-012', 'Ada 23; 2:phoneInvalid', 'US'],
	['lines in several styles', 'Ada, 07400 111201\nCy, 07400 111203\n07400 111204, 07400 111205\n07400 111206, Ed\n07400', 'Ada 01; Cy 03; ? 04; ? 05; Ed 06; 5:phoneInvalid'],
	['a tax id', 'João 119.612.345-01 (11) 96123-4502', 'João 02', 'BR'],
	['a date with spaces', 'Anna 21 11 1972 20 12 34 03', 'Anna 03', 'DK'],
	['membership numbers alone', 'Medlemsnr;Navn\n40612345;Kari', '2:listNumberMissing', 'DK'],
	['a family name first', 'Nom;Prénom;Tél.\nMartin;Léa;06.12.19.56.78', 'Léa Martin 78', 'FR'],
])('%s', (_, text, expected, country = 'GB') => {
	expect(summary(text, country)).toBe(expected);
});

test('a problem says whose it is when its line holds two people', () => {
	const text = 'Name,Phone,Name,Phone\nAda,,Bo,07400 111202\nCy,07400 111203,Di,0740 11204\nEd,';
	expect(readPeopleList(text, 'GB').problems.map(({ name }) => name)).toEqual([
		'Ada',
		'Di',
		undefined,
	]);
});

const MOBILE_STARTS = {
	GB: '+447400111',
	US: '+12015550',
	DE: '+4915123456',
	DK: '+4520123',
	FR: '+33612345',
	IN: '+918123456',
	BR: '+5511961234',
	NG: '+2348021234',
	JP: '+819012345',
	SG: '+6581234',
};
const NAMES = ['Ada Byrne', 'Łukasz', 'Sinéad O’Neil', 'Jean-Luc', '李明', 'سارة أحمد', 'Marcella'];
const DATE_FORMS = ['$3.$2.$1', '$1-$2-$3', '$2/$3/$1', '$3-$2-$1'];

const members = fc.constantFrom(...Object.entries(MOBILE_STARTS)).chain(([country, start]) => {
	const member = fc.record({
		name: fc.constantFrom(...NAMES),
		phone: fc.integer({ min: 100, max: 999 }).map((end) => start + end),
		format: fc.constantFrom('NATIONAL', 'INTERNATIONAL', 'E.164'),
		born: fc.date({ min: new Date('1930'), max: new Date('2020'), noInvalidDate: true }),
	});
	return fc.record({
		country: fc.constant(country),
		rows: fc.uniqueArray(member, { minLength: 2, maxLength: 6, selector: ({ phone }) => phone }),
	});
});
const written = ({ phone, format }) => parsePhoneNumberWithError(phone).format(format);
const peopleOf = (rows) => rows.map(({ name, phone }) => ({ name, phone }));

const tableForms = fc.record({
	extras: fc.subarray(['No.', 'Born', 'E-mail', 'Paid']),
	order: fc.shuffledSubarray(['No.', 'Name', 'Born', 'E-mail', 'Paid', 'Mobile'], { minLength: 6 }),
	separator: fc.constantFrom('\t', ',', ';', ' | '),
	quote: fc.constantFrom('', '"'),
	lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
	dateForm: fc.constantFrom(...DATE_FORMS),
	title: fc.constantFrom([], ['\ufeffMembers 2026/2027', ''], ['Phone list']),
	hasHeader: fc.boolean(),
});

function tableLines(rows, { extras, order, separator, quote, dateForm, title, hasHeader }) {
	const columns = order.filter((column) => ['Name', 'Mobile', ...extras].includes(column));
	const mark = separator === ' | ' ? '' : quote;
	const line = (cells) => cells.map((cell) => mark + cell + mark).join(separator);
	const body = rows.map((row, index) => ({
		'No.': index + 1,
		Name: row.name,
		Born: row.born.toISOString().replace(/(\d+)-(\d+)-(\d+).*/, dateForm),
		'E-mail': `m${20123400 + index}@example.org`,
		Paid: '120.50',
		Mobile: row.typed ?? written(row),
	}));
	return [
		...title,
		...(hasHeader ? [line(columns)] : []),
		...body.map((cells) => line(columns.map((column) => cells[column]))),
	];
}

test('a table gives its people, whatever its columns, separator and country', () => {
	forAll(members, tableForms, ({ country, rows }, form) => {
		expect(readPeopleList(tableLines(rows, form).join(form.lineEnd), country)).toEqual({
			people: peopleOf(rows),
			problems: [],
			repeats: 0,
		});
	});
});

test('a cut number is the one problem, and correcting it gives the whole list', () => {
	forAll(members, tableForms, ({ country, rows }, form) => {
		const last = rows.at(-1);
		const typed = last.phone.slice(0, 8);
		const lines = tableLines([...rows.slice(0, -1), { ...last, typed }], form);
		const text = lines.join(form.lineEnd);
		const { people, problems } = readPeopleList(text, country);
		expect(people).toEqual(peopleOf(rows.slice(0, -1)));
		expect(problems).toMatchObject([{ line: lines.length, reason: 'phoneInvalid' }]);

		const corrected = correctPeopleList(
			text,
			problems[0],
			problems[0].text.replace(typed, last.phone),
		);
		expect(readPeopleList(corrected, country).people).toEqual(peopleOf(rows));
	});
});

test('typed lines give their people, once each when pasted twice', () => {
	const forms = fc.constantFrom(
		'N P',
		'#. N: P',
		'• P (N)',
		'#) P - N',
		'N (P)',
		'N, mobile P',
		'# N P',
	);
	forAll(members, forms, ({ country, rows }, form) => {
		const lines = rows.map((row, index) =>
			form.replace(/[#NP]/g, (slot) => ({ '#': index + 1, N: row.name, P: written(row) })[slot]),
		);
		expect(readPeopleList([...lines, ...lines].join('\n'), country)).toEqual({
			people: peopleOf(rows),
			problems: [],
			repeats: rows.length,
		});
	});
});

test("an Android phone's vCards", () => {
	const cards = [
		['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=53=C3=B8=72=', '=65=6E', 'TEL;CELL:07400111201'],
		['N:Chen;Bo;;;', 'TEL;WORK:07400111299', 'TEL;CELL:0740011', ' 1202', 'NOTE:07400111298'],
		['FN:Cy Dunn', 'TEL;FAX:07400111297'],
	];
	const text = cards.flatMap((card) => ['BEGIN:VCARD', ...card, 'END:VCARD']).join('\r\n');
	expect(summary(`${text}\nDi 07400 111204`)).toBe(
		'Søren 01; Bo Chen 02; Di 04; 14:listNumberMissing',
	);
});

test('a correction on a shared line changes only its own number', () => {
	const text = '07400 111201, 07400 11120, 07400 111203';
	const [problem] = readPeopleList(text, 'GB').problems;
	expect(summary(correctPeopleList(text, problem, '07400 111202'))).toBe('? 01; ? 02; ? 03');
});

test('any text gives distinct mobiles, and problems on lines that exist', () => {
	const scraps = fc.constantFrom(
		...[
			'07400',
			'111201',
			'+44',
			'1.',
			'21.11.1972',
			'Ada',
			'Name',
			'Phone',
			'BEGIN:VCARD',
			'TEL:',
		],
		...' ,;\t\n"(/@\0',
	);
	forAll(fc.string({ unit: scraps, size: 'medium' }), (text) => {
		const { people, problems } = readPeopleList(text, 'GB');
		const phones = people.map(({ phone }) => phone);
		expect([...new Set(phones)].filter((phone) => !untextable(phone))).toEqual(phones);
		expect(problems.filter(({ line }) => !text.split('\n')[line - 1])).toEqual([]);
	});
});

test.each(['\n', ', ', ' '])('reading pauses for each number of a list joined by %j', (joint) => {
	const text = Array.from({ length: 300 }, (_, index) => `07400 ${111000 + index}`).join(joint);
	const shares = [...readingPeopleList(text, 'GB')];
	expect(shares.length).toBeGreaterThanOrEqual(300);
	expect(shares).toEqual(shares.filter((share) => share <= 1).sort((a, b) => a - b));
	expect(readPeopleList(text, 'GB').people).toHaveLength(300);
});

test('an oversized text is refused before any work', () => {
	expect(readingPeopleList('07400 111201\n'.repeat(200_000), 'GB').next()).toMatchObject({
		done: true,
		value: { people: [], problems: [{ line: 1, reason: 'listLong' }] },
	});
});
