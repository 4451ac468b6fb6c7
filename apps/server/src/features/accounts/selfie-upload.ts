import { LIMITS, SECOND } from '@quorate/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../domain/refusal';
import { requireWaiting } from '../../http/overload';

const STORED_SIDE = 640;
const SCAN_MARKER = Buffer.from([0xff, 0xda]);
// A photo has a dozen at most, but a video clip stored behind it can hold these bytes by chance.
const MAX_SCANS = 256;

// A large photo can take 300 MB to decode. The app sends small ones, which never wait behind those.
const SMALL_PIXELS = 2_000_000;
const decodeSmall = pLimit(2);
const decodeLarge = pLimit(1);

const readMultipart = promisify(
	multer({ limits: { fileSize: LIMITS.selfieBytes, parts: 8, fieldSize: 1024 } }).single('selfie'),
);

/** For the whole process. Merely asking the size of a hostile SVG takes seconds and a gigabyte. */
export function decodeOnlyJpeg(): void {
	sharp.block({ operation: ['VipsForeignLoad'] });
	sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
	sharp.cache(false);
}

/** Each scan of a progressive JPEG is a pass over all its pixels, and can be a few bytes long. */
function hasTooManyScans(jpeg: Buffer): boolean {
	let at = 0;
	for (let scans = 0; scans <= MAX_SCANS; scans += 1) {
		at = jpeg.indexOf(SCAN_MARKER, at + 1);
		if (at < 0) return false;
	}
	return true;
}

function refuseAsUnreadable(): never {
	throw new Refusal('invalid', { problems: { selfie: 'selfieUnreadable' } });
}

function refuseAsTooLarge(): never {
	throw new Refusal('too_large', { problems: { selfie: 'selfieLarge' } });
}

/** The request's selfie, re-encoded upright and square, without its location or other metadata. */
async function readSelfie(req: Request, res: Response): Promise<Buffer> {
	// Multer reads an oversized body to its end before it refuses.
	if (Number(req.headers['content-length']) > LIMITS.selfieBytes + LIMITS.jsonBytes) {
		refuseAsTooLarge();
	}
	// Multer would wait for ever for a request that was cut before it began to read.
	requireWaiting(req);
	await readMultipart(req, res).catch(({ code }: NodeJS.ErrnoException) =>
		code === 'LIMIT_FILE_SIZE' ? refuseAsTooLarge() : refuseAsUnreadable(),
	);
	if (!req.file?.size || hasTooManyScans(req.file.buffer)) refuseAsUnreadable();

	const image = sharp(req.file.buffer, { limitInputPixels: false, failOn: 'error' });
	const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
	if (format !== 'jpeg') refuseAsUnreadable();
	if (width * height > LIMITS.selfiePixels) refuseAsTooLarge();

	const side = Math.min(STORED_SIDE, width, height);
	const inTurn = width * height <= SMALL_PIXELS ? decodeSmall : decodeLarge;
	return inTurn(() => image.autoOrient().resize(side, side).jpeg().toBuffer()).catch(
		refuseAsUnreadable,
	);
}

/** An upload is held in memory until its turn, so each account may have only a few under way. */
export function selfieReader(): (userId: string, req: Request, res: Response) => Promise<Buffer> {
	const underway = new Map<string, Set<Request>>();
	return (userId, req, res) => {
		const own = underway.get(userId) ?? new Set();
		if (own.size >= LIMITS.selfiesAtOnce) {
			throw new Refusal('too_often', { retryAfterMs: 10 * SECOND });
		}
		underway.set(userId, own.add(req));
		return readSelfie(req, res).finally(() => {
			own.delete(req);
			if (own.size === 0) underway.delete(userId);
		});
	};
}
