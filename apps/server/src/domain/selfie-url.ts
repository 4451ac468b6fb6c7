import type { UserRecord } from '../store/accounts';

/** Each retake has a new id, so no cache can show the old photo. */
export function selfieUrl({ selfieId }: UserRecord): string | null {
	return selfieId && `/selfies/${selfieId}`;
}
