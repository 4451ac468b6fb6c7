import { LIMITS } from '@quorate/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { Refusal } from '../../domain/refusal';

const STORED_SIDE = 640;

const readMultipart = promisify(
	multer({ limits: { fileSize: LIMITS.selfieBytes, parts: 8, fieldSize: 1024 } }).single('selfie'),
);

function refuseAsUnreadable(): never {
	throw new Refusal('invalid', { problems: { selfie: 'selfieUnreadable' } });
}

function refuseAsTooLarge(): never {
	throw new Refusal('too_large', { problems: { selfie: 'selfieLarge' } });
}

/** The request's selfie, re-encoded upright and square, without its location or other metadata. */
export async function readSelfie(req: Request, res: Response): Promise<Buffer> {
	// Multer reads an oversized body to its end before it refuses.
	if (Number(req.headers['content-length']) > LIMITS.selfieBytes + LIMITS.jsonBytes) {
		refuseAsTooLarge();
	}
	await readMultipart(req, res).catch(({ code }: NodeJS.ErrnoException) =>
		code === 'LIMIT_FILE_SIZE' ? refuseAsTooLarge() : refuseAsUnreadable(),
	);
	if (!req.file?.size) refuseAsUnreadable();

	const image = sharp(req.file.buffer, { limitInputPixels: false, failOn: 'error' });
	const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
	if (format !== 'jpeg') refuseAsUnreadable();
	if (width * height > LIMITS.selfiePixels) refuseAsTooLarge();

	const side = Math.min(STORED_SIDE, width, height);
	return image.autoOrient().resize(side, side).jpeg().toBuffer().catch(refuseAsUnreadable);
}
