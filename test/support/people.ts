import { DAY, toIso } from '@quorate/core';
import { Caller, portraitJpeg, signInByText } from '../../dev/samples/api-client';

export const thumbnail = portraitJpeg(0, 32);
let phonesMade = 0;

export const newPhone = () => `+447400${String(200_000 + phonesMade++)}`;

export const times = (count, make) =>
	Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const options = (...labels) =>
	labels.map((label) => ({ label, isAbstain: label === 'Abstain' }));

const BALLOTS = {
	single: { options: options('Yes', 'No', 'Abstain') },
	multiple: { options: options('A', 'B', 'C'), maxSelections: 2 },
	ranked: { options: options('A', 'B', 'C') },
	open: { votesPerVoter: 2 },
};

/** Ways to set a scene through the routes of the server at `url`. `enrol` is a quicker way to a new account. */
export function peopleAt(url, sms, now = () => new Date(), enrol?) {
	const fromNow = (ms) => toIso(now().getTime() + ms);
	const signIn = (phone = newPhone()) => signInByText(url, sms, phone);
	const member = async (name = 'Ana', phone?) =>
		enrol && !phone ? enrol(name) : (await signIn(phone)).completeProfile(name, await thumbnail);

	const electionInput = ({ type = 'single', ...fields } = {}) => ({
		title: 'Adopt the budget',
		type,
		opensAt: fromNow(0),
		closesAt: fromNow(DAY),
		...BALLOTS[type],
		...fields,
	});

	/** A published election, its chair, and voters who have joined: a number of them, or their names. */
	async function meeting(who: number | string[] = 0, fields = {}) {
		const names = Array.isArray(who)
			? who
			: Array.from({ length: who }, (_, i) => `Voter ${i + 1}`);
		const [chair, ...voters] = await Promise.all(['Chair', ...names].map((name) => member(name)));
		const election = await chair.publish(electionInput(fields));
		const participantIds = [];
		for (const voter of voters) participantIds.push((await voter.join(election)).me.participantId);
		return { chair, voters, participantIds, election, path: `/elections/${election.id}` };
	}

	return { url, sms, visitor: new Caller(url), fromNow, signIn, member, electionInput, meeting };
}
