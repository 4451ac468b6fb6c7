import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import Share from 'react-native-share';
import type { Device } from '../device';
import { whileHeld } from '../held';
import { addressBook } from './address-book';
import { haptic } from './haptics';
import { network } from './network';
import { selfieCamera } from './selfie-camera';
import { removeLeftoverSelfies } from './selfie-files';
import { tokenVault } from './token-vault';

void removeLeftoverSelfies();

export const nativeDevice: Device = {
	camera: selfieCamera,
	tokenVault,
	storage: createAsyncStorage('quorate'),
	network,
	locale: { region: getCountry, timeZone: getTimeZone, uses24HourClock },
	contacts: addressBook,
	async share(message: string): Promise<boolean> {
		const { success } = await Share.open({ message, failOnCancel: false });
		// Android reports most shares as dismissed, so there an opened sheet counts:
		// https://github.com/react-native-share/react-native-share/issues/1664
		return success || Platform.OS === 'android';
	},
	copy(text: string): Promise<void> {
		Clipboard.setString(text);
		return Promise.resolve();
	},
	announce: (text: string): void => AccessibilityInfo.announceForAccessibility(text),
	haptic,
	keepAwake: whileHeld(() => {
		activateKeepAwake();
		return deactivateKeepAwake;
	}),
	// The app already has the whole of a phone's screen.
	fillWindow: () => () => {},
	openSettings: (): Promise<void> => Linking.openSettings(),
};
