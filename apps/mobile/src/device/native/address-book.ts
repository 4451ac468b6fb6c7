import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import type { AddressBook, Contact } from '../device';
import { contactName } from './contact-name';

async function requestAccess(): Promise<boolean> {
	// On Android the library's own request never hears the user's answer.
	if (Platform.OS === 'android') {
		const answer = await PermissionsAndroid.request('android.permission.READ_CONTACTS');
		return answer === 'granted';
	}
	const answer = await Contacts.requestPermission();
	return answer === 'authorized' || answer === 'limited';
}

export const addressBook: AddressBook = {
	async list(): Promise<readonly Contact[] | null> {
		if (!(await requestAccess())) return null;
		const entries = await Contacts.getAllWithoutPhotos();
		return entries.map((entry) => ({
			name: contactName(entry),
			numbers: entry.phoneNumbers.map(({ number }) => number),
		}));
	},
};
