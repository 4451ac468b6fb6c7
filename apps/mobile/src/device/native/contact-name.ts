interface NameFields {
	readonly displayName?: string | null;
	readonly givenName?: string | null;
	readonly familyName?: string | null;
	readonly company?: string | null;
}

/** Android supplies a whole name, and iOS only its parts. Empty when the entry has no name. */
export function contactName({ displayName, givenName, familyName, company }: NameFields): string {
	const personalName = [givenName, familyName].filter(Boolean).join(' ');
	return [displayName, personalName, company].find(Boolean) ?? '';
}
