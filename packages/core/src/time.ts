export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 time with a zone, as the API sends it. */
export type IsoTime = string;

/** The server holds dates, the app holds the API's strings, and clocks give milliseconds. */
export type Instant = Date | IsoTime | number;

export function toMillis(instant: Instant): number {
	return new Date(instant).getTime();
}

export function toIso(instant: Instant): IsoTime {
	return new Date(instant).toISOString();
}
