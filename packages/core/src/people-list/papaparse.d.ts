// The published types would bring Node's globals into core and the app.
declare module 'papaparse' {
	const Papa: {
		parse(
			text: string,
			options: { delimiter: string; newline: string },
		): { data: string[][]; errors: unknown[] };
	};
	export default Papa;
}
