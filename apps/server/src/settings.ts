import { getCountries } from '@quorate/core';
import * as v from 'valibot';
import { templateFor } from './messaging/sms-gateway';

const urlWith = (protocols: RegExp, message: string): v.GenericSchema<string> =>
	v.pipe(v.string(), v.url(message), v.regex(protocols, message));
const webUrl = urlWith(/^https?:\/\//, 'must be an http:// or https:// address');

function wholeNumber(min: number, max: number): v.GenericSchema<string, number> {
	const message = `must be a whole number from ${min} to ${max}`;
	return v.pipe(
		v.string(),
		v.digits(message),
		v.transform(Number),
		v.minValue(min, message),
		v.maxValue(max, message),
	);
}

const pattern = v.pipe(
	v.string(),
	v.rawTransform(({ dataset, addIssue, NEVER }) => {
		try {
			return new RegExp(dataset.value);
		} catch {
			addIssue({ message: 'must be a regular expression' });
			return NEVER;
		}
	}),
);

const capitalList = v.pipe(
	v.string(),
	v.transform((list) =>
		list
			.toUpperCase()
			.split(/[\s,]+/)
			.filter(Boolean),
	),
);

const countries = v.pipe(
	capitalList,
	v.array(v.picklist(getCountries(), 'must be a two-letter country code, such as GB')),
	v.nonEmpty('must name a country'),
);

const shapedLike = (shape: RegExp, example: string): v.GenericSchema<string> =>
	v.pipe(v.string(), v.regex(shape, `must look like ${example}`));

const fingerprints = v.pipe(
	capitalList,
	v.array(shapedLike(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, '14:6D:E9:…, with 32 pairs')),
	v.nonEmpty('must hold a fingerprint'),
);

const alwaysHas =
	(placeholder: RegExp) =>
	(template: string): boolean =>
		placeholder.test(templateFor(template, 'gsm')) &&
		placeholder.test(templateFor(template, 'ucs2'));

const SettingsSchema = v.object(
	{
		DATABASE_URL: v.pipe(
			v.string(),
			v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
		),
		SERVER_SECRET: v.pipe(v.string(), v.minLength(32, 'must have 32 characters or more')),
		PUBLIC_URL: v.pipe(
			webUrl,
			v.transform((url) => url.replace(/\/+$/, '')),
		),
		SMS_GATEWAY_URL: v.pipe(
			webUrl,
			v.check(alwaysHas(/\{to\}/), 'must contain {to}'),
			v.check(alwaysHas(/\{text(Hex)?\}/), 'must contain {text} or {textHex}, for both alphabets'),
		),
		TRUST_PROXY: wholeNumber(0, 10),
		SMS_SUCCESS_PATTERN: v.optional(pattern),
		SMS_DAILY_LIMIT: v.optional(wholeNumber(1, 1_000_000_000), '20000'),
		SMS_COUNTRIES: v.optional(countries),
		SMTP_URL: v.optional(urlWith(/^smtps?:\/\//, 'must be an smtp:// or smtps:// address')),
		MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an e-mail address'))),
		OPERATOR_EMAIL: v.optional(v.pipe(v.string(), v.rfcEmail('must be an e-mail address'))),
		HOST: v.optional(v.string(), '127.0.0.1'),
		PORT: v.optional(wholeNumber(0, 65535), '4000'),
		IOS_APP_URL: v.optional(webUrl),
		ANDROID_APP_URL: v.optional(webUrl),
		IOS_APP_ID: v.optional(shapedLike(/^[A-Z0-9]{10}(\.[\w-]+)+$/, 'ABCDE12345.app.quorate')),
		ANDROID_APP_ID: v.optional(shapedLike(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'app.quorate')),
		ANDROID_CERT_SHA256: v.optional(fingerprints),
	},
	'is required',
);

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** A reason not to start that the operator can fix. Its message names the setting. */
export class SettingsError extends Error {}

const ALL_OR_NONE = {
	mail: ['SMTP_URL', 'MAIL_FROM', 'OPERATOR_EMAIL'],
	'Android link': ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256'],
};

export function readSettings(env: NodeJS.ProcessEnv): Settings {
	// A setting left blank in an env file counts as not set.
	const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
	const parsed = v.safeParse(SettingsSchema, given, { abortPipeEarly: true });
	const faults = (parsed.issues ?? []).map((issue) => `${v.getDotPath(issue)} ${issue.message}.`);

	for (const [purpose, names] of Object.entries(ALL_OR_NONE)) {
		const missing = names.filter((name) => !(name in given));
		if (missing.length === names.length) continue;
		faults.push(
			...missing.map((name) => `${name} is required with the other ${purpose} settings.`),
		);
	}
	if (!parsed.success || faults.length > 0) throw new SettingsError(faults.join('\n'));
	return parsed.output;
}
