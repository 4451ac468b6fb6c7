// The GSM 03.38 alphabet. One character outside it cuts a text from 160 characters to 70.
const BASIC = /[\n\r -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]/g;
const COUNTS_TWICE = /[\f^{}\\[~\]|€]/g;
const ONE_TEXT = 160;

export const isGsm = (text: string): boolean =>
	text.replace(BASIC, '').replace(COUNTS_TWICE, '') === '';

/** Straightens the punctuation that phones type, if nothing else keeps the text out of GSM. */
export function preferGsm(text: string): string {
	const plain = text
		.replace(/[‘’‚]/g, "'")
		.replace(/[“”„«»]/g, '"')
		.replace(/[\u2010-\u2015]/g, '-')
		.replace(/[\u00a0\u202f]/g, ' ')
		.replace(/…/g, '...');
	return isGsm(plain) ? plain : text;
}

export function fitsOneGsmText(text: string): boolean {
	const sent = preferGsm(text);
	return isGsm(sent) && sent.replace(COUNTS_TWICE, '$&$&').length <= ONE_TEXT;
}
