import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device';

// Left alone, NetInfo tests the connection by polling a Google address.
NetInfo.configure({ reachabilityShouldRun: (): boolean => false });

export const network: Network = {
	watch(listener: (connected: boolean) => void): () => void {
		// Null means that the system has not said yet, which is no reason to show "offline".
		return NetInfo.addEventListener(({ isConnected }) => {
			listener(isConnected !== false);
		});
	},
};
