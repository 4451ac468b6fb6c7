export interface SampleAccount {
	readonly name: string;
	readonly role: string;
	readonly phone: string;
}

/** 555-0100 to 555-0199 are set aside for fiction. */
export const samplePhone = (index: number): string => `+120155501${String(index).padStart(2, '0')}`;

export const CHAIR: SampleAccount = { name: 'Ana', role: 'chair', phone: samplePhone(0) };
export const VOTER: SampleAccount = { name: 'Ben', role: 'member', phone: samplePhone(1) };
export const NEWCOMER: SampleAccount = {
	name: 'Cleo',
	role: 'no elections',
	phone: samplePhone(2),
};
export const SAMPLE_ACCOUNTS = [CHAIR, VOTER, NEWCOMER];
