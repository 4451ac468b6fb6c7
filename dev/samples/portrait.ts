const BACKDROPS = ['#c9dcf2', '#d8e8cf', '#f2dfc2', '#e8d0d0', '#d5d9de'];
const SKINS = ['#f1c9a5', '#8d5a3b', '#d9a173', '#b87c52'];
const HAIRS = ['#2b2118', '#6b4423', '#9a9a9a'];
const SHIRTS = ['#27496d', '#7a3b3b', '#2f6b4f', '#444444', '#a66a1f', '#3b6f7a', '#55456b'];

/** A drawn head and shoulders as SVG, the same for the same seed. */
export function portraitSvg(seed: number, withFace: boolean = true): string {
	const pick = (colours: readonly string[]): string => colours[seed % colours.length] ?? '';
	const person = `
		<path d="M14 100c0-18 16-26 36-26s36 8 36 26z" fill="${pick(SHIRTS)}"/>
		<path d="M42 62h16v14a8 7 0 0 1-16 0z" fill="${pick(SKINS)}"/>
		<ellipse cx="50" cy="${seed % 2 ? 44 : 38}" rx="22" ry="${seed % 2 ? 27 : 21}" fill="${pick(HAIRS)}"/>
		<ellipse cx="50" cy="47" rx="18" ry="22" fill="${pick(SKINS)}"/>
		<path d="M31 42c0-16 10-20 19-20s19 4 19 20c-6-3-12-7-15-12-5 6-14 10-23 12z" fill="${pick(HAIRS)}"/>
		<circle cx="43" cy="47" r="1.8" fill="#222"/><circle cx="57" cy="47" r="1.8" fill="#222"/>
		<path d="M44 57q6 5 12 0" fill="none" stroke="#5a2a22" stroke-width="1.5" stroke-linecap="round"/>`;
	return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100">
		<rect width="100" height="100" fill="${pick(BACKDROPS)}"/>${withFace ? person : ''}</svg>`;
}
