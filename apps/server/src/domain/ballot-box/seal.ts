import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** A uuid and a space. */
const SLOT_BYTES = 37;

/** Pads to `slots` ids, so that a sealed ballot's length says nothing of how many it holds. */
export function seal(key: KeyObject, ids: readonly string[], slots: number): Buffer {
	const iv = randomBytes(IV_BYTES);
	const cipher = createCipheriv(CIPHER, key, iv);
	const padded = ids.join(' ').padEnd(slots * SLOT_BYTES);
	return Buffer.concat([iv, cipher.update(padded, 'latin1'), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if the ballot was altered, or sealed for another election. */
export function unseal(key: KeyObject, sealed: Buffer): string[] {
	const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, IV_BYTES), {
		authTagLength: TAG_BYTES,
	});
	decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
	const padded = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
	decipher.final();
	return padded.toString('latin1').trimEnd().split(' ');
}
