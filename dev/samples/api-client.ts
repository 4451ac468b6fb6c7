import { randomUUID } from 'node:crypto';
import {
	toChoices,
	type Election,
	type ElectionInput,
	type SignIn,
	type User,
} from '@quorate/core';
import sharp from 'sharp';
import { request, type Dispatcher } from 'undici';
import type { CapturingSms } from '../server/capturing-senders';
import { portraitSvg } from './portrait';

export interface Answer<Body> {
	readonly status: number;
	readonly headers: Dispatcher.ResponseData['headers'];
	readonly body: Body;
}

/** Calls the API over HTTP. A route is written as in the docs: `POST /join`. */
export class Caller {
	constructor(
		readonly url: string,
		readonly headers: Readonly<Record<string, string>> = {},
	) {}

	async call<Body>(route: string, body?: unknown): Promise<Answer<Body>> {
		const [method, path] = route.split(' ');
		const isJson = body !== undefined && !(body instanceof FormData);
		// `fetch` would take nearly as long as the server does to answer.
		const {
			statusCode: status,
			headers,
			body: reply,
		} = await request(this.url + path, {
			method: method as Dispatcher.HttpMethod,
			headers: { ...(isJson && { 'content-type': 'application/json' }), ...this.headers },
			body: isJson ? JSON.stringify(body) : (body as Dispatcher.RequestOptions['body']),
		});
		const gaveJson = headers['content-type']?.includes('json');
		return {
			status,
			headers,
			body: (gaveJson ? await reply.json() : Buffer.from(await reply.arrayBuffer())) as Body,
		};
	}

	/** Throws unless the call succeeds. */
	async ok<Body>(route: string, body?: unknown): Promise<Body> {
		const answer = await this.call<Body>(route, body);
		if (answer.status < 300) return answer.body;
		throw new Error(`${route} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
	}
}

export function selfieForm(image: Uint8Array): FormData {
	const form = new FormData();
	form.append('selfie', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), 'selfie.jpg');
	return form;
}

export function portraitJpeg(seed: number, side: number = 240): Promise<Buffer> {
	return sharp(Buffer.from(portraitSvg(seed)))
		.resize(side)
		.jpeg()
		.toBuffer();
}

export class Person extends Caller {
	readonly id: string;
	readonly phone: string;

	constructor(
		url: string,
		public signIn: SignIn,
	) {
		super(url, { authorization: `Bearer ${signIn.accessToken}` });
		this.id = signIn.user.id;
		this.phone = signIn.user.phone;
	}

	async completeProfile(displayName: string, selfie?: Buffer): Promise<this> {
		await this.ok('PATCH /me', { displayName });
		const user = await this.ok<User>(
			'POST /me/selfie',
			selfieForm(selfie ?? (await portraitJpeg(Number(this.phone.slice(-3))))),
		);
		this.signIn = { ...this.signIn, user };
		return this;
	}

	async publish(input: ElectionInput): Promise<Election> {
		const { id } = await this.ok<Election>('POST /elections', input);
		return this.ok(`POST /elections/${id}/open`);
	}

	join({ inviteCode }: Pick<Election, 'inviteCode'>): Promise<Election> {
		return this.ok('POST /join', { code: inviteCode });
	}

	/** Picks are option labels, or people in open voting. */
	vote(
		election: Election,
		picks: readonly (string | Person)[],
		clientBallotId: string = randomUUID(),
	): Promise<Answer<unknown>> {
		const ids = picks.map((pick) =>
			typeof pick === 'string'
				? (election.options.find(({ label }) => label === pick)?.id ?? pick)
				: pick.id,
		);
		return this.call(`POST /elections/${election.id}/ballots`, {
			clientBallotId,
			choices: toChoices(election.type, ids),
		});
	}
}

export async function signInByText(url: string, sms: CapturingSms, phone: string): Promise<Person> {
	const visitor = new Caller(url);
	await visitor.ok('POST /auth/phone', { phone });
	return new Person(
		url,
		await visitor.ok('POST /auth/verify', { phone, code: sms.latestCode(phone) }),
	);
}
