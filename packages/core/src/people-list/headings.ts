import { searchKey } from '../text/text';

export type Heading = 'other' | 'callingCode' | 'mobile' | 'phone' | 'given' | 'family' | 'name';

// Plain upper-case words, as `searchKey` gives them. The first kind that matches is taken, so that
// "Phone 1 - Label" and "Emergency phone" are no phone, and "Company name" is no name.
const WORDS: Record<Heading, string> = {
	other:
		'\\w*FAX|LABEL|TYPE|ID|E?MAIL|EMERGENCY|NOTFALL\\w*|URGENCE|KIN|SPOUSES?|ASSISTANTS?|PAGER|COMPANY|ORGANI[SZ]ATION|PHONETIC|YOMI|MIDDLE|ADDITIONAL|SUFFIX|NAME PREFIX|USER|TEAM|GROUP|\\w*BIRTH\\w*|DOB|GEBURTS\\w+|FODT|\\w*DAT(?:E|UM|O)|FECHA|(?:MEMBER|MITGLIED|MEDLEM|LID|STUDENT|ACCOUNT)\\w* ?(?:NO|NR|NUMBER|NUMMER)',
	callingCode: '(?:COUNTRY|CALLING|DIAL\\w*) CODE|LANDERVORWAHL|LANDEKODE|INDICATIF',
	mobile:
		'MOB|MOBIE?L\\w*|CELL?|CELL?(?:PHONE|ULARE?|ULAIRE)|HANDY(?:NUMMER|NR)?|MOVIL|PORTABLE|GSM|SMS|WHATSAPP|TELEMOVEL|KOMORK\\w+|NATEL|MATKAPUHELIN|МОБ\\S*|СОТОВ\\S+|جوال|الجوال|נייד|\\S*(?:携帯|手机|手機|휴대)\\S*',
	phone:
		'(?:TELE)?PHONE\\w*|TEL(?:NR|NO)?|TELEF\\w+|TLF\\w*|CONTACT (?:NO|NUMBER)|RUFNUMMER|PUHELIN\\w*|ТЕЛ|ТЕЛЕФОН\\S*|ΤΗΛΕΦΩΝΟ|\\S*هاتف|טלפון|\\S*(?:電話|电话|전화)\\S*',
	given:
		'(?:FIRST|GIVEN|FORE) ?NAMES?|^FIRST$|VORNAME|PRENOM|FORNAVN|FORNAMN|VOORNAAM|ETUNIMI|IMIE|ИМЯ|名',
	family:
		'(?:LAST|FAMILY|SUR) ?NAME|^LAST$|NACHNAME|FAMILIENNAME|E[FT]TERNA[VM]N|ACHTERNAAM|SUKUNIMI|APELL?IDOS?|COGNOME|SOBRENOME|NAZWISKO|ФАМИЛИЯ|姓',
	name: '(?:FULL|DISPLAY)?NAMES?|NAVN|NAMN|NAAM|NIMI|NOME?|NOMBRES?|^(?:MEMBER|VOTER|PERSON|WHO)$|ФИО|ΟΝΟΜΑ|(?:ال)?اسم|שם|氏名|名前|姓名|이름',
};

const PATTERNS = Object.entries(WORDS).map(
	([heading, words]) => [heading as Heading, new RegExp(`(?:^| )(?:${words})(?: |$)`)] as const,
);
const LONGEST_HEADING = 80;

/** A heading's words, without its case, punctuation and numbering. */
export function headingKey(text: string): string {
	return text
		.split(/[\s\d_/:()?*-]+/)
		.map(searchKey)
		.join(' ')
		.trim();
}

/** What a column with this text on top holds, or null if the words are not known. */
export function headingOf(text: string): Heading | null {
	if (text.length > LONGEST_HEADING) return null;
	const words = headingKey(text);
	return PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
