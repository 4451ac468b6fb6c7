import { expect, test } from 'vitest';
import { contactName } from '../../apps/mobile/src/device/native/contact-name';

test.each([
	[{ displayName: 'Family, Given', givenName: 'Given', familyName: 'Family' }, 'Family, Given'],
	[{ givenName: 'Given', familyName: 'Family', company: 'Rowing club' }, 'Given Family'],
	[{ displayName: null, givenName: null, familyName: 'Family' }, 'Family'],
	[{ givenName: '', familyName: '', company: 'Rowing club' }, 'Rowing club'],
	[{}, ''],
])('the contact %j is listed as %j', (entry, name) => {
	expect(contactName(entry)).toBe(name);
});
