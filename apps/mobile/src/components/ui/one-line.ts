export function onOneLine(text: string): string {
	return text.replace(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ');
}
