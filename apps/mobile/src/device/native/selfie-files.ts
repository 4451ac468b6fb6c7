import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';

const FOLDER = `${Dirs.CacheDir}/selfies`;

/** A new name each time, since `<Image>` caches by address and would show the last take. */
export function newSelfiePath(): string {
	return `${FOLDER}/${uuid()}.jpg`;
}

/** Never rejects: the system may have emptied the cache already. */
export function removeFromCache(path: string): Promise<void> {
	return FileSystem.unlink(path).catch(() => undefined);
}

/** For start-up: an app that was killed during a preview could not discard its photo. */
export function removeLeftoverSelfies(): Promise<void> {
	return removeFromCache(FOLDER);
}
