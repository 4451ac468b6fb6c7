import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenVault } from '../device';

const SERVICE = 'app.quorate.tokens';

export const tokenVault: TokenVault = {
	async read(): Promise<string | null> {
		const entry = await getGenericPassword({ service: SERVICE });
		return entry ? entry.password : null;
	},
	async write(secret: string): Promise<void> {
		await setGenericPassword('tokens', secret, {
			service: SERVICE,
			// A refresh may finish after the screen locks, and no backup may sign another phone in.
			accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
	},
	async clear(): Promise<void> {
		await resetGenericPassword({ service: SERVICE });
	},
};
